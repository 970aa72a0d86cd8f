import { useTranslation } from "react-i18next";

import { FullPicture } from "#blocks/chat/FullPicture";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { EmptyState } from "#components/states/EmptyState";
import { canReadContent } from "#domain/connections/connection";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useConnection } from "#hooks/connections/useConnections";

export function ImageViewerScreen({ route }) {
  const { t } = useTranslation("chat");
  const { message, previewUri } = route.params;
  const { userId } = useCurrentUser();
  const { data: connection } = useConnection(message.connectionId);

  return (
    <ScreenLayout
      title={t("attachments.picture")}
      isTitleCompact
      isScrollable={false}
    >
      {canReadContent(connection, userId) ? (
        <FullPicture message={message} previewUri={previewUri} />
      ) : (
        <EmptyState title={t("attachments.unavailable")} />
      )}
    </ScreenLayout>
  );
}
