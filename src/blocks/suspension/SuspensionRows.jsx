import { useNavigation } from "@react-navigation/native";
import EyeOff from "lucide-react-native/icons/eye-off";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";

import { NoticeRow } from "#blocks/notices/NoticeRow";
import { ROUTES } from "#constants/routes";

/**
 * Tells a client that their therapist is suspended, and which number to call
 * instead. `isCompact` makes it one row, for a screen that it shares with the
 * keyboard.
 */
export function SuspensionRows({ connection, isCompact, onDismiss }) {
  const { t } = useTranslation("notices");
  const navigation = useNavigation();
  const { therapistName, institutionName, institutionCrisisLine } = connection;
  const helpProps = {
    description: institutionCrisisLine
      ? t("suspension.crisisLine", {
          institutionName,
          ...institutionCrisisLine,
        })
      : t("suspension.noCrisisLine", { institutionName }),
    onPress: () => navigation.navigate(ROUTES.CRISIS),
  };

  if (isCompact) {
    return (
      <NoticeRow icon={EyeOff} title={t("suspension.title")} {...helpProps} />
    );
  }
  return (
    <>
      <NoticeRow
        icon={EyeOff}
        title={t("suspension.title")}
        description={t("kinds.therapistSuspended", { name: therapistName })}
        onDismiss={onDismiss}
      />
      <NoticeRow
        icon={LifeBuoy}
        color="danger"
        title={t("treatment.getHelp")}
        {...helpProps}
      />
    </>
  );
}
