import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";

import { OtherDevicesSheet } from "#blocks/account/OtherDevicesSheet";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { RouteRow } from "#blocks/settings/RouteRow";
import { SheetRow } from "#blocks/settings/SheetRow";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { ROUTES } from "#constants/routes";
import { useUserSettings } from "#hooks/app/useSettings";
import {
  useIsPasscodeMissing,
  useSetAppLockEnabled,
} from "#hooks/lock/useAppLock";

export function PrivacySettings() {
  const { t } = useTranslation("settings");
  const [{ isAppLockEnabled }] = useUserSettings();
  const appLockMutation = useSetAppLockEnabled();
  const isPasscodeMissing = useIsPasscodeMissing();

  return (
    <>
      <ListGroup title={t("privacy")}>
        <SwitchRow
          icon={Lock}
          label={t("lock:label")}
          description={
            isPasscodeMissing ? t("lock:noPasscode") : t("lock:description")
          }
          value={isAppLockEnabled}
          isDisabled={appLockMutation.isPending}
          onChange={appLockMutation.mutate}
        />
        <RouteRow
          icon={KeyRound}
          label={t("account:password")}
          routeName={ROUTES.PASSWORD}
        />
        <SheetRow
          icon={Smartphone}
          label={t("account:otherDevices.label")}
          description={t("account:otherDevices.description")}
          renderSheet={(onClose) => <OtherDevicesSheet onClose={onClose} />}
        />
      </ListGroup>
      <ErrorNotice error={appLockMutation.error} />
    </>
  );
}
