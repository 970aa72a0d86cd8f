import { memoize } from "es-toolkit";
import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

import {
  getCsvDelimiter,
  serializeRegistrations,
} from "#domain/transfer/csvExport";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";
import { useToday } from "#hooks/app/useClock";
import { useShareTextFile } from "#hooks/transfer/useShareTextFile";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { iterateCooperatively } from "#services/transfer/iterateCooperatively";

/** Returns `shareCsv(registrations)`, and the state of its mutation. */
export function useCsvExport() {
  const { t } = useTranslation("transfer");
  const today = useToday();
  const { mutate, isPending, error } = useShareTextFile();
  const labels = {
    ...useRegistrationLabels(),
    ...useActivityLabels(),
    getColumnLabel: (name) => t(`csv.columns.${name}`),
    getBooleanLabel: memoize((value) => (value ? t("csv.yes") : t("csv.no"))),
  };

  function shareCsv(registrations) {
    const delimiter = getCsvDelimiter(getLocales()[0].decimalSeparator);
    mutate({
      fileName: `tidenote-journal-${today}.csv`,
      mimeType: "text/csv",
      textParts: iterateCooperatively(
        serializeRegistrations(registrations, { labels, delimiter }),
      ),
    });
  }

  return { shareCsv, isPending, error };
}
