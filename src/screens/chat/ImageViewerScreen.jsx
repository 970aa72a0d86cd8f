import { useTranslation } from "react-i18next";

import { ZoomableImage } from "#blocks/chat/ZoomableImage";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { EmptyState } from "#components/states/EmptyState";
import { canReadContent } from "#domain/connection";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnection } from "#hooks/connections/useConnections";

export function ImageViewerScreen({ route }) {
  const { t } = useTranslation("chat");
  const { connectionId, uri } = route.params;
  const { userId } = useUserServices();
  const { connection } = useConnection(connectionId);

  return (
    <ScreenLayout
      title={t("attachments.picture")}
      isTitleCompact
      isScrollable={false}
    >
      {canReadContent(connection, userId) ? (
        <ZoomableImage uri={uri} label={t("attachments.fullScreenPicture")} />
      ) : (
        <EmptyState title={t("attachments.unavailable")} />
      )}
    </ScreenLayout>
  );
}
