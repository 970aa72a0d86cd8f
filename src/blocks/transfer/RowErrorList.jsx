import truncate from "es-toolkit/compat/truncate";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";

const INITIAL_COUNT = 3;
const PAGE_SIZE = 20;
const MAX_VALUE_LENGTH = 40;

export const RowErrorList = memo(function RowErrorList({ rowErrors }) {
  const { t } = useTranslation("transfer");
  const [shownCount, setShownCount] = useState(INITIAL_COUNT);

  return (
    <Card>
      <Stack gap="sm">
        <AppText role="heading" variant="bodyStrong" color="danger">
          {t("rowErrors.title", { count: rowErrors.length })}
        </AppText>
        {rowErrors.slice(0, shownCount).map(({ rowNumber, reason, value }) => (
          <AppText key={rowNumber} variant="bodySmall">
            {t(`rowErrors.reasons.${reason}`, {
              rowNumber,
              value: truncate(value, { length: MAX_VALUE_LENGTH }),
            })}
          </AppText>
        ))}
        {rowErrors.length > shownCount && (
          <LinkButton
            label={t("rowErrors.showMore")}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
        <AppText variant="bodySmall" color="secondaryText">
          {t("rowErrors.hint")}
        </AppText>
      </Stack>
    </Card>
  );
});
