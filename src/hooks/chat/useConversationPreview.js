import { useTranslation } from "react-i18next";

import { useLastMessage } from "#hooks/chat/useConversations";
import { useFailedCount } from "#hooks/chat/useOutbox";

/** Returns the preview `text` of a conversation, and its theme `color` if any. */
export function useConversationPreview(connection, userId) {
  const { t } = useTranslation("chat");
  const lastMessage = useLastMessage(connection);
  const failedCount = useFailedCount(connection.id);

  if (connection.status !== "active") {
    return { text: t("conversations.ended") };
  }
  if (failedCount > 0) {
    return { text: t("home.failed", { count: failedCount }), color: "danger" };
  }
  if (!lastMessage) {
    return { text: connection.lastMessageAt ? " " : t("empty.title") };
  }
  const text =
    lastMessage.body ??
    (lastMessage.attachmentId
      ? t("attachments.attachment")
      : t("references.types.article"));
  const isOwn = lastMessage.senderId === userId;
  return { text: isOwn ? t("conversations.ownPreview", { text }) : text };
}
