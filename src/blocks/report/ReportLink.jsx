import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import { useTranslation } from "react-i18next";

import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";
import { YEAR_DAY_COUNT } from "#domain/insights/insights";

/** Opens the report of the last `dayCount` days, or of at most a year. */
export function ReportLink({ dayCount }) {
  const { t } = useTranslation("report");
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        icon={FileText}
        label={t("link.label")}
        description={t("link.description")}
        onPress={() =>
          navigation.navigate(ROUTES.REPORT, {
            dayCount: Math.min(dayCount, YEAR_DAY_COUNT),
          })
        }
      />
    </ListGroup>
  );
}
