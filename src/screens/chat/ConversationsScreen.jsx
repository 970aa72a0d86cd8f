import { useTranslation } from "react-i18next";

import { ConversationList } from "#blocks/chat/ConversationList";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";

export function ConversationsScreen() {
  const { t } = useTranslation("chat");

  return (
    <ScreenLayout title={t("title")} isScrollable={false}>
      <ConversationList />
    </ScreenLayout>
  );
}
