import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Button } from "#components/buttons/Button";
import { AppText } from "#components/texts/AppText";
import {
  countReportContents,
  getRangeError,
} from "#domain/report/reportOptions";
import { useShareReport } from "#hooks/report/useShareReport";
import { getMoodColor, themes } from "#styles/themes";

// The PDF always uses the light theme, for printing.
const PRINT_PALETTE = {
  colors: themes.light.colors,
  getMoodColor: (mood) => getMoodColor(themes.light, mood),
};

/** Shows the count of `registrations` in the report, and shares the PDF. */
export function ShareReportButton({ registrations, options, progress }) {
  const { t } = useTranslation("report");
  const shareMutation = useShareReport(PRINT_PALETTE);
  const isRangeValid = getRangeError(options) === null;
  const counts = countReportContents(registrations, options);
  const { includedCount } = counts;
  const excludedCount = counts.excludedCount + progress.excludedCount;
  const hasContent = includedCount > 0 || progress.hasContent;
  const emptyMessage = hasContent ? t("progress:report.only") : t("empty");

  return (
    <>
      <ErrorNotice error={shareMutation.error} />
      {isRangeValid && (
        <AppText variant="bodySmall" color="secondaryText" align="center">
          {includedCount > 0
            ? t("included", { count: includedCount })
            : emptyMessage}
          {excludedCount > 0 && ` ${t("excluded", { count: excludedCount })}`}
        </AppText>
      )}
      <Button
        label={t("share")}
        icon={Share}
        isBusy={shareMutation.isPending}
        isDisabled={!isRangeValid || !hasContent}
        onPress={() =>
          shareMutation.mutate({ registrations, options, progress })
        }
      />
    </>
  );
}
