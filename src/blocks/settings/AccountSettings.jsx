import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { SignOutSheet } from "#blocks/account/SignOutSheet";
import { RouteRow } from "#blocks/settings/RouteRow";
import { SheetRow } from "#blocks/settings/SheetRow";
import { ListGroup } from "#components/lists/ListGroup";
import { ROUTES } from "#constants/routes";

export function AccountSettings() {
  const { t } = useTranslation("settings");

  return (
    <ListGroup title={t("account")}>
      <SheetRow
        icon={LogOut}
        label={t("account:signOut.label")}
        renderSheet={(onClose) => <SignOutSheet onClose={onClose} />}
      />
      <RouteRow
        icon={Trash}
        label={t("account:deletion.title")}
        isDestructive
        routeName={ROUTES.DELETE_ACCOUNT}
      />
    </ListGroup>
  );
}
