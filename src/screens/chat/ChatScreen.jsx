import { useTranslation } from "react-i18next";

import { AbsenceNotice } from "#blocks/chat/AbsenceNotice";
import { ChatGuidance } from "#blocks/chat/ChatGuidance";
import { ChatMessages } from "#blocks/chat/ChatMessages";
import { Composer } from "#blocks/chat/Composer";
import { EndedChatFooter } from "#blocks/chat/EndedChatFooter";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { SuspensionPanel } from "#blocks/suspension/SuspensionPanel";
import { Divider } from "#components/containers/Divider";
import { ScrollingSection } from "#components/containers/ScrollingSection";
import { LoadState } from "#components/states/LoadState";
import { getOtherMember } from "#domain/connections/connection";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useConnection } from "#hooks/connections/useConnections";

export function ChatScreen({ route }) {
  const { t } = useTranslation("chat");
  const { connectionId } = route.params;
  const { userId, role } = useCurrentUser();
  const { data: connection, status, retry } = useConnection(connectionId);

  if (!connection && status !== "ready") {
    return (
      <ScreenLayout title={t("title")} isTitleCompact isScrollable={false}>
        <ScrollingSection hasTopPadding>
          <LoadState status={status} onRetry={retry} />
        </ScrollingSection>
      </ScreenLayout>
    );
  }

  const isActive = connection?.status === "active";
  const hasGuidance = isActive && role === "client";
  const Footer = isActive ? Composer : EndedChatFooter;
  const Guidance = connection?.isTherapistSuspended
    ? SuspensionPanel
    : ChatGuidance;
  const otherName = connection
    ? getOtherMember(connection, userId).name
    : t("formerClient");

  return (
    <ScreenLayout
      // No state, such as a save error, carries over to another chat.
      key={connectionId}
      title={otherName}
      isTitleCompact
      isScrollable={false}
      footer={
        <>
          {hasGuidance && <AbsenceNotice connection={connection} />}
          <Footer connectionId={connectionId} />
        </>
      }
    >
      {hasGuidance ? <Guidance connection={connection} /> : <Divider />}
      <ChatMessages
        connectionId={connectionId}
        connection={connection}
        otherName={otherName}
      />
    </ScreenLayout>
  );
}
