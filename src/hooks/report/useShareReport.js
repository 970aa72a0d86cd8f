import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { renderReport } from "#domain/report/renderReport";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";
import { useActivityNames } from "#hooks/activities/useActivityNames";
import { useAppServices } from "#hooks/app/useAppServices";
import { useToday } from "#hooks/app/useClock";
import { useDescribeAssociations } from "#hooks/insights/useDescribeAssociations";
import { useInsightsDescriptions } from "#hooks/insights/useInsightsDescriptions";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useProfile } from "#hooks/account/useProfile";
import { useDescribeLessons } from "#hooks/progress/useDescribeLessons";
import { useShareFile } from "#hooks/transfer/useShareFile";
import { printReport } from "#services/report/printReport";

/**
 * Returns a mutation of `{ registrations, options, progress }` that shares the
 * PDF report. `palette` is `{ colors, getMoodColor }`.
 */
export function useShareReport(palette) {
  const { t, i18n } = useTranslation("report");
  const { adapters } = useAppServices();
  const shareFile = useShareFile();
  const [{ displayName }] = useProfile();
  const activityNames = useActivityNames();
  const context = {
    t,
    language: i18n.language,
    displayName,
    today: useToday(),
    activityNames,
    describeAssociations: useDescribeAssociations(activityNames),
    describeLessons: useDescribeLessons(activityNames),
    ...palette,
    ...useActivityLabels(),
    ...useFormatters(),
    ...useRegistrationLabels(),
    ...useInsightsDescriptions(),
  };

  async function shareReport({ registrations, options, progress }) {
    const uri = await printReport(adapters, {
      html: renderReport(registrations, options, context, progress),
      fileName: t("fileName", options),
    });
    await shareFile(uri, "application/pdf");
  }

  return useMutation({ mutationFn: shareReport });
}
