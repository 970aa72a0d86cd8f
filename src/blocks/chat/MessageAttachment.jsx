import Paperclip from "lucide-react-native/icons/paperclip";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AttachmentPlaceholder } from "#blocks/chat/AttachmentPlaceholder";
import { FileAttachment } from "#blocks/chat/FileAttachment";
import { ImageAttachment } from "#blocks/chat/ImageAttachment";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { useAttachment } from "#hooks/chat/useAttachment";
import { useUploadProgress } from "#hooks/chat/useOutbox";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function AttachmentContent({ message }) {
  const { t } = useTranslation("chat");
  const { data: attachment, status } = useAttachment(message);

  if (!attachment) {
    const textsByStatus = {
      loading: t("attachments.attachment"),
      offline: t("attachments.needsConnection"),
    };
    const text = textsByStatus[status] ?? t("attachments.unavailable");
    return <AttachmentPlaceholder icon={Paperclip} text={text} />;
  }
  return attachment.kind === "image" ? (
    <ImageAttachment message={message} attachment={attachment} />
  ) : (
    <FileAttachment message={message} attachment={attachment} />
  );
}

function UploadProgress({ messageId }) {
  const { t } = useTranslation("chat");
  const progress = useUploadProgress(messageId);

  return (
    <ProgressBar
      label={t("attachments.uploading")}
      progress={progress}
      style={styles.progress}
    />
  );
}

export function MessageAttachment({ message }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <AttachmentContent message={message} />
      {message.state === "sending" && <UploadProgress messageId={message.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, overflow: "hidden" },
  progress: { margin: spacing.md },
});
