import FileText from "lucide-react-native/icons/file-text";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "#components/containers/Card";
import { Divider } from "#components/containers/Divider";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { IconTile } from "#components/icons/IconTile";
import { AppText } from "#components/texts/AppText";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { getDateRange } from "#domain/transfer/importCandidates";
import { useFormatters } from "#hooks/locale/useFormatters";

function DateRange({ candidates }) {
  const { formatDate } = useFormatters();
  const { startDate, endDate } = getDateRange(candidates);
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];

  return (
    <AppText color="secondaryText">{dates.map(formatDate).join(" – ")}</AppText>
  );
}

/** Summarises `file`. `candidates` are its registrations that are not duplicates. */
export const ImportSummary = memo(function ImportSummary({
  file,
  candidates,
  upgradeCount,
}) {
  const { t } = useTranslation("transfer");
  const knownCount = file.candidates.length - candidates.length - upgradeCount;

  return (
    <Card>
      <Stack>
        <Row gap="md">
          <IconTile icon={FileText} />
          <LabelWithDescription
            label={t(`sources.${file.sourceName}`)}
            description={file.fileName}
          />
        </Row>
        <Divider />
        <Stack gap="xs">
          <AppText variant="heading">
            {t("preview.newCount", { count: candidates.length })}
          </AppText>
          {candidates.length > 0 && <DateRange candidates={candidates} />}
          {upgradeCount > 0 && (
            <AppText>
              {t("preview.upgradeCount", { count: upgradeCount })}
            </AppText>
          )}
          {knownCount > 0 && (
            <AppText variant="bodySmall" color="secondaryText">
              {t("preview.knownCount", { count: knownCount })}
            </AppText>
          )}
          {file.sourceName === "daylio" && (
            <AppText variant="bodySmall" color="secondaryText">
              {t("preview.noPhotos")}
            </AppText>
          )}
        </Stack>
      </Stack>
    </Card>
  );
});
