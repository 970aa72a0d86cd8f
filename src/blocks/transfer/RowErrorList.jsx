import truncate from "es-toolkit/compat/truncate";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { useShownItems } from "#hooks/query/useShownItems";

const MAX_VALUE_LENGTH = 40;

export const RowErrorList = memo(function RowErrorList({ rowErrors }) {
  const { t } = useTranslation("transfer");
  const { shownItems, hasMore, showMore } = useShownItems(rowErrors);

  return (
    <Card>
      <Stack gap="sm">
        <AppText role="heading" variant="bodyStrong" color="danger">
          {t("rowErrors.title", { count: rowErrors.length })}
        </AppText>
        {shownItems.map(({ rowNumber, reason, value }) => (
          <AppText key={rowNumber} variant="bodySmall">
            {t(`rowErrors.reasons.${reason}`, {
              rowNumber,
              value: truncate(value, { length: MAX_VALUE_LENGTH }),
            })}
          </AppText>
        ))}
        {hasMore && (
          <LinkButton label={t("common:showMore")} onPress={showMore} />
        )}
        <AppText variant="bodySmall" color="secondaryText">
          {t("rowErrors.hint")}
        </AppText>
      </Stack>
    </Card>
  );
});
