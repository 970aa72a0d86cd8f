import { useTranslation } from "react-i18next";

import { Journal } from "#blocks/journal/Journal";
import { JournalActions } from "#blocks/journal/JournalActions";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";

export function JournalScreen() {
  const { t } = useTranslation("journal");

  return (
    <ScreenLayout
      title={t("title")}
      titleAction={<JournalActions />}
      isScrollable={false}
    >
      <Journal />
    </ScreenLayout>
  );
}
