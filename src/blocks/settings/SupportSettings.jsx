import Info from "lucide-react-native/icons/info";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useTranslation } from "react-i18next";

import { RouteRow } from "#blocks/settings/RouteRow";
import { ListGroup } from "#components/lists/ListGroup";
import { ROUTES } from "#constants/routes";

export function SupportSettings() {
  const { t } = useTranslation("settings");

  return (
    <ListGroup title={t("support")}>
      <RouteRow
        icon={MessageSquareText}
        label={t("helpdesk:title")}
        description={t("helpdesk:description")}
        routeName={ROUTES.HELPDESK}
      />
      <RouteRow
        icon={Info}
        label={t("about.title")}
        description={t("about.description")}
        routeName={ROUTES.ABOUT}
      />
    </ListGroup>
  );
}
