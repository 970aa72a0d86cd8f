import { useTranslation } from "react-i18next";

import { InviteList } from "#blocks/invites/InviteList";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";

export function InviteScreen() {
  const { t } = useTranslation("invites");

  return (
    <ScreenLayout title={t("title")} isScrollable={false}>
      <InviteList />
    </ScreenLayout>
  );
}
