import AtSign from "lucide-react-native/icons/at-sign";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { DisplayNameSheet } from "#blocks/account/DisplayNameSheet";
import { PhoneNumberSheet } from "#blocks/crisis/PhoneNumberSheet";
import { SheetRow } from "#blocks/settings/SheetRow";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { useOwnNumber } from "#hooks/crisis/useOwnNumber";
import { useProfile } from "#hooks/account/useProfile";

export function ProfileSettings() {
  const { t } = useTranslation("settings");
  const [{ displayName, email }] = useProfile();
  const { phoneNumber: gpPhone } = useOwnNumber("gpPhone");

  return (
    <ListGroup title={t("profile.title")}>
      <SheetRow
        icon={UserRound}
        label={t("profile.name")}
        description={displayName}
        renderSheet={(onClose) => <DisplayNameSheet onClose={onClose} />}
      />
      <ListRow icon={AtSign} label={t("account:email")} description={email} />
      <SheetRow
        icon={Stethoscope}
        label={t("profile.gp")}
        description={gpPhone ?? t("profile.gpDescription")}
        renderSheet={(onClose) => (
          <PhoneNumberSheet name="gpPhone" onClose={onClose} />
        )}
      />
    </ListGroup>
  );
}
