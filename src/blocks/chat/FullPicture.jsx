import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ZoomableImage } from "#blocks/chat/ZoomableImage";
import { Notice } from "#components/feedback/Notice";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { useImageUri } from "#hooks/chat/useAttachment";
import { spacing } from "#styles/tokens";

/** Downloads the picture of `message`, and shows `previewUri` until it has arrived. */
export function FullPicture({ message, previewUri }) {
  const { t } = useTranslation("chat");
  const { data: uri, status, retry, progress } = useImageUri(message);

  return (
    <>
      {status === "loading" && (
        <ProgressBar
          label={t("attachments.downloading")}
          progress={progress}
          style={styles.status}
        />
      )}
      {status === "offline" && (
        <Notice message={t("attachments.previewOnly")} style={styles.status} />
      )}
      {status === "error" && (
        <Notice
          tone="danger"
          message={t("common:loadFailed")}
          actionLabel={t("attachments.reloadPicture")}
          onActionPress={retry}
          style={styles.status}
        />
      )}
      <ZoomableImage
        uri={uri ?? previewUri}
        label={t("attachments.fullScreenPicture")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginHorizontal: spacing.lg },
});
