import FileText from "lucide-react-native/icons/file-text";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { IconTile } from "#components/icons/IconTile";
import { AppText } from "#components/texts/AppText";
import { getThumbnailUri } from "#domain/chat/attachment";
import { useFileSizeFormatter } from "#hooks/chat/useFileSizeFormatter";
import { radii } from "#styles/tokens";

const TILE_SIZE = 44;

/** An attachment's thumbnail or icon, name and size, then `children`. */
export function AttachmentSummary({ attachment, children }) {
  const { t } = useTranslation("chat");
  const formatFileSize = useFileSizeFormatter();
  const size = formatFileSize(attachment.sizeBytes);
  const isImage = attachment.kind === "image";
  const uri = getThumbnailUri(attachment);

  return (
    <Row gap="md">
      {uri ? (
        <Image aria-hidden source={{ uri }} style={styles.thumbnail} />
      ) : (
        <IconTile icon={FileText} size={TILE_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant="labelStrong" numberOfLines={2}>
          {isImage ? t("attachments.picture") : attachment.fileName}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {isImage ? size : t("attachments.pdfSize", { size })}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.md, height: TILE_SIZE, width: TILE_SIZE },
  texts: { flex: 1 },
});
