import { useTranslation } from "react-i18next";

import { InviteList } from "#blocks/connections/InviteList";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";

export function InviteScreen() {
  const { t } = useTranslation("connections");

  return (
    <ScreenLayout title={t("invite.title")} isScrollable={false}>
      <InviteList />
    </ScreenLayout>
  );
}
