import { useTranslation } from "react-i18next";

import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { useAppConfig } from "#hooks/app/useAppConfig";

/** The operator's name and contact. Empty until the back office publishes them. */
export function OperatorCard() {
  const { t } = useTranslation("account");
  const { operator } = useAppConfig().config;

  if (!operator) {
    return null;
  }
  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="label" color="secondaryText">
          {t("operatedBy")}
        </AppText>
        <AppText variant="bodyStrong">{operator.name}</AppText>
        <AppText selectable>{operator.contact}</AppText>
      </Stack>
    </Card>
  );
}
