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

// Paper is white, whatever the app's theme.
const PRINT_PALETTE = {
  colors: themes.light.colors,
  getMoodColor: (mood) => getMoodColor(themes.light, mood),
};

/** Says how many of `registrations` the report covers, and shares it. */
export function ShareReportButton({ registrations, options }) {
  const { t } = useTranslation("report");
  const shareMutation = useShareReport(PRINT_PALETTE);
  const isRangeValid = getRangeError(options) === null;
  const { includedCount, excludedCount } = countReportContents(
    registrations,
    options,
  );

  return (
    <>
      <ErrorNotice error={shareMutation.error} />
      {isRangeValid && (
        <AppText variant="bodySmall" color="secondaryText" align="center">
          {includedCount > 0
            ? t("included", { count: includedCount })
            : t("empty")}
          {excludedCount > 0 && ` ${t("excluded", { count: excludedCount })}`}
        </AppText>
      )}
      <Button
        label={t("share")}
        icon={Share}
        isBusy={shareMutation.isPending}
        isDisabled={!isRangeValid || includedCount === 0}
        onPress={() => shareMutation.mutate({ registrations, options })}
      />
    </>
  );
}
