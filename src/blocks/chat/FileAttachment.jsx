import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AttachmentSummary } from "#blocks/chat/AttachmentSummary";
import { Touchable } from "#components/buttons/Touchable";
import { Stack } from "#components/containers/Stack";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { Icon } from "#components/icons/Icon";
import { FieldError } from "#components/inputs/FieldError";
import { useOpenFile } from "#hooks/chat/useAttachment";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";
import { spacing } from "#styles/tokens";

export function FileAttachment({ message, attachment }) {
  const { t } = useTranslation("chat");
  const file = useOpenFile(message, attachment.mime);
  const errorMessage = useErrorMessage(file.error);

  return (
    <Stack gap="sm" style={styles.card}>
      <Touchable
        aria-label={t("attachments.openFile", { name: attachment.fileName })}
        aria-busy={file.isDownloading}
        disabled={file.isDownloading}
        onPress={file.open}
      >
        <AttachmentSummary attachment={attachment}>
          <Icon icon={Download} color="primary" />
        </AttachmentSummary>
      </Touchable>
      {file.isDownloading && (
        <ProgressBar
          label={t("attachments.downloading")}
          progress={file.progress}
        />
      )}
      <FieldError message={errorMessage} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
