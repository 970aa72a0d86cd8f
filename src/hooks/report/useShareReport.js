import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { renderReport } from "#domain/report/renderReport";
import { useAppServices } from "#hooks/app/useAppServices";
import { useToday } from "#hooks/app/useClock";
import { useInsightsDescriptions } from "#hooks/insights/useInsightsDescriptions";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useProfile } from "#hooks/profile/useProfile";
import { shareReport } from "#services/report/shareReport";

/**
 * Returns a mutation of `{ registrations, options }` that shares the PDF report.
 * `palette` is `{ colors, getMoodColor }`.
 */
export function useShareReport(palette) {
  const { t, i18n } = useTranslation("report");
  const { fileSystem } = useAppServices().adapters;
  const [{ displayName }] = useProfile();
  const context = {
    t,
    language: i18n.language,
    displayName,
    today: useToday(),
    ...palette,
    ...useFormatters(),
    ...useRegistrationLabels(),
    ...useInsightsDescriptions(),
  };

  return useMutation({
    mutationFn: ({ registrations, options }) =>
      shareReport(fileSystem, {
        html: renderReport(registrations, options, context),
        fileName: t("fileName", options),
      }),
  });
}
