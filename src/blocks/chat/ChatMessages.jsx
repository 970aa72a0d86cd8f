import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MessageList } from "#blocks/chat/MessageList";
import { RemoveMessageSheet } from "#blocks/chat/RemoveMessageSheet";
import { useIsScreenVisible } from "#blocks/layout/useIsScreenVisible";
import { ScrollingSection } from "#components/containers/ScrollingSection";
import { Notice } from "#components/feedback/Notice";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useMessageRows } from "#hooks/chat/useMessageRows";
import { useMarkAsRead } from "#hooks/chat/useReadReceipts";
import { spacing } from "#styles/tokens";

function LoadErrorNotice({ message, onRetry }) {
  const { t } = useTranslation("chat");

  return (
    <Notice
      tone="danger"
      message={message}
      actionLabel={t("common:retry")}
      onActionPress={() => onRetry()}
      style={styles.notice}
    />
  );
}

/** A chat's messages, which count as read while the user can see them. */
export function ChatMessages({ connectionId, connection, otherName }) {
  const { t } = useTranslation("chat");
  const {
    data: rows,
    status,
    retry,
    olderPages,
    outboxState,
  } = useMessageRows(connectionId, connection);
  const [messageToRemove, setMessageToRemove] = useState(null);
  const isActive = connection?.status === "active";
  const { userId } = useCurrentUser();
  const hasUnreadMessages = connection?.unreadCounts[userId] > 0;
  const hasRows = rows.length > 0;

  useMarkAsRead(connectionId, {
    sentAt: rows.find(({ state }) => state === "received")?.message.sentAt,
    isEnabled: useIsScreenVisible() && (isActive || hasUnreadMessages),
  });

  return (
    <>
      {outboxState.status === "error" && (
        <LoadErrorNotice
          message={t("errors.outboxUnreadable")}
          onRetry={outboxState.retry}
        />
      )}
      {hasRows && status === "error" && (
        <LoadErrorNotice message={t("errors.notLoaded")} onRetry={retry} />
      )}
      {hasRows && status === "offline" && (
        <Notice message={t("offline.message")} style={styles.notice} />
      )}
      {hasRows ? (
        <MessageList
          rows={rows}
          olderPages={olderPages}
          otherName={otherName}
          canSend={isActive}
          onRemovePress={setMessageToRemove}
        />
      ) : (
        <ScrollingSection hasTopPadding>
          <LoadState status={status} onRetry={retry}>
            <EmptyState
              illustration="chat"
              title={isActive ? t("empty.title") : t("empty.endedTitle")}
              message={
                isActive ? t("empty.message", { name: otherName }) : null
              }
            />
          </LoadState>
        </ScrollingSection>
      )}
      {messageToRemove && (
        <RemoveMessageSheet
          message={messageToRemove}
          otherName={otherName}
          onClose={() => setMessageToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
