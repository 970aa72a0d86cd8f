import { useIsFocused } from "@react-navigation/native";
import { useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChatLoadState } from "#blocks/chat/ChatLoadState";
import { MessageList } from "#blocks/chat/MessageList";
import { RemoveMessageSheet } from "#blocks/chat/RemoveMessageSheet";
import { Notice } from "#components/feedback/Notice";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";
import { EmptyState } from "#components/states/EmptyState";
import { useIsAppActive } from "#hooks/app/useIsAppActive";
import { useMessageRows } from "#hooks/chat/useMessageRows";
import { useMarkAsRead } from "#hooks/chat/useReadReceipts";
import { spacing } from "#styles/tokens";

function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isUnlocked = useContext(OverlayVisibilityContext);
  return isFocused && isAppActive && isUnlocked;
}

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
  const { rows, status, retry, olderPages, outboxStatus, reloadOutbox } =
    useMessageRows(connectionId, connection);
  const [messageToRemove, setMessageToRemove] = useState(null);
  const isActive = connection?.status === "active";
  const hasRows = rows.length > 0;

  useMarkAsRead(connectionId, {
    sentAt: rows.find(({ state }) => state === "received")?.message.sentAt,
    isEnabled: useIsScreenVisible() && isActive,
  });

  return (
    <>
      {outboxStatus === "error" && (
        <LoadErrorNotice
          message={t("errors.outboxUnreadable")}
          onRetry={reloadOutbox}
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
        <ChatLoadState status={status} onRetry={retry}>
          <EmptyState
            illustration="chat"
            title={isActive ? t("empty.title") : t("empty.endedTitle")}
            message={isActive ? t("empty.message", { name: otherName }) : null}
          />
        </ChatLoadState>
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
