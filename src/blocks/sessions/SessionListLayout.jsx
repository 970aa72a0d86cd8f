import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { SessionList } from "#blocks/sessions/SessionList";
import { IconButton } from "#components/buttons/IconButton";
import { EmptyState } from "#components/states/EmptyState";
import { ROUTES } from "#constants/routes";

/**
 * The screen of a session list. With `canSchedule` it offers "New session";
 * otherwise `emptyProps` describe its empty state.
 */
export function SessionListLayout({
  connectionId,
  subtitle,
  canSchedule,
  header,
  emptyProps,
}) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const openEditor = () =>
    navigation.navigate(ROUTES.SESSION_EDITOR, { connectionId });
  const schedulingProps = {
    message: t("list.emptyForTherapist"),
    actionLabel: t("list.createFirst"),
    actionIcon: Plus,
    actionVariant: "secondary",
    onActionPress: openEditor,
  };

  return (
    <ScreenLayout
      isScrollable={false}
      title={t("title")}
      subtitle={subtitle}
      titleAction={
        canSchedule && (
          <IconButton
            icon={Plus}
            label={t("list.create")}
            variant="primary"
            onPress={openEditor}
          />
        )
      }
    >
      <SessionList
        connectionId={connectionId}
        header={header}
        empty={
          <EmptyState
            illustration="sessions"
            title={t("list.emptyTitle")}
            {...(canSchedule ? schedulingProps : emptyProps)}
          />
        }
      />
    </ScreenLayout>
  );
}
