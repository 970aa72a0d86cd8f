import FileText from "lucide-react-native/icons/file-text";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Lock from "lucide-react-native/icons/lock";
import Upload from "lucide-react-native/icons/upload";
import { useTranslation } from "react-i18next";

import { JsonExportRow } from "#blocks/transfer/JsonExportRow";
import { RouteRow } from "#blocks/settings/RouteRow";
import { SyncStatusRow } from "#blocks/settings/SyncStatusRow";
import { CsvExportRow } from "#blocks/transfer/CsvExportRow";
import { ListGroup } from "#components/lists/ListGroup";
import { ROUTES } from "#constants/routes";

export function ClientDataSettings() {
  const { t } = useTranslation("settings");

  return (
    <ListGroup title={t("data.title")}>
      <SyncStatusRow />
      <RouteRow
        icon={LifeBuoy}
        label={t("data.safetyPlan")}
        routeName={ROUTES.SAFETY_PLAN}
      />
      <RouteRow
        icon={FileText}
        label={t("data.report")}
        description={t("data.reportDescription")}
        routeName={ROUTES.REPORT}
      />
      <JsonExportRow />
      <CsvExportRow />
      <RouteRow
        icon={Upload}
        label={t("data.import")}
        description={t("data.importDescription")}
        routeName={ROUTES.IMPORT}
      />
    </ListGroup>
  );
}

export function TherapistDataSettings() {
  const { t } = useTranslation("settings");

  return (
    <ListGroup title={t("data.title")} footer={t("data.therapistFooter")}>
      <SyncStatusRow isHiddenWhenEmpty />
      <RouteRow
        icon={Lock}
        label={t("privateNotes:former.open")}
        routeName={ROUTES.FORMER_CLIENTS}
      />
      <JsonExportRow />
    </ListGroup>
  );
}
