import { useTranslation } from "react-i18next";

import { ChatGuidance } from "#blocks/chat/ChatGuidance";
import { ChatLoadState } from "#blocks/chat/ChatLoadState";
import { ChatMessages } from "#blocks/chat/ChatMessages";
import { Composer } from "#blocks/chat/Composer";
import { EndedChatFooter } from "#blocks/chat/EndedChatFooter";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Divider } from "#components/containers/Divider";
import { getOtherMember } from "#domain/connection";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnection } from "#hooks/connections/useConnections";

export function ChatScreen({ route }) {
  const { t } = useTranslation("chat");
  const { connectionId } = route.params;
  const { userId, role } = useUserServices();
  const { connection, status, retry } = useConnection(connectionId);

  if (!connection && status !== "ready") {
    return (
      <ScreenLayout title={t("title")} isTitleCompact isScrollable={false}>
        <ChatLoadState status={status} onRetry={retry} />
      </ScreenLayout>
    );
  }

  const isActive = connection?.status === "active";
  const Footer = isActive ? Composer : EndedChatFooter;
  const otherName = connection
    ? getOtherMember(connection, userId).name
    : t("formerClient");

  return (
    <ScreenLayout
      // No state, such as a picked file, carries over to another chat.
      key={connectionId}
      title={otherName}
      isTitleCompact
      isScrollable={false}
      footer={<Footer connectionId={connectionId} />}
    >
      {isActive && role === "client" ? (
        <ChatGuidance connection={connection} />
      ) : (
        <Divider />
      )}
      <ChatMessages
        connectionId={connectionId}
        connection={connection}
        otherName={otherName}
      />
    </ScreenLayout>
  );
}
