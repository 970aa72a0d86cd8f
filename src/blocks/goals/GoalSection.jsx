import { useTranslation } from "react-i18next";

import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { SectionHeader } from "#components/texts/SectionHeader";

/** The heading and card around a list of goals. Other props go to SectionHeader. */
export function GoalSection({ children, ...headerProps }) {
  const { t } = useTranslation("goals");

  return (
    <Stack>
      <SectionHeader title={t("title")} {...headerProps} />
      <Card>{children}</Card>
    </Stack>
  );
}
