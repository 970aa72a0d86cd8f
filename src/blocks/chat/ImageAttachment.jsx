import { useNavigation } from "@react-navigation/native";
import { pick } from "es-toolkit";
import ImageIcon from "lucide-react-native/icons/image";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { AttachmentPlaceholder } from "#blocks/chat/AttachmentPlaceholder";
import { Touchable } from "#components/buttons/Touchable";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { ROUTES } from "#constants/routes";
import { getThumbnailUri } from "#domain/chat/attachment";
import { useImageUri } from "#hooks/chat/useAttachment";

function PictureButton({ message, uri }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const openViewer = () =>
    navigation.navigate(ROUTES.IMAGE_VIEWER, {
      message: pick(message, ["connectionId", "attachmentId", "attachment"]),
      previewUri: uri,
    });

  return (
    <Touchable aria-label={t("attachments.openPicture")} onPress={openViewer}>
      <Image
        aria-label={t("attachments.picture")}
        source={{ uri }}
        style={styles.image}
      />
    </Touchable>
  );
}

function DownloadedPicture({ message }) {
  const { t } = useTranslation("chat");
  const { data: uri, status, retry, progress } = useImageUri(message);

  if (status === "ready") {
    return <PictureButton message={message} uri={uri} />;
  }
  if (status === "offline") {
    return (
      <AttachmentPlaceholder
        icon={ImageIcon}
        text={t("attachments.needsConnection")}
        style={styles.image}
      />
    );
  }
  if (status === "error") {
    return (
      <Touchable aria-label={t("attachments.reloadPicture")} onPress={retry}>
        <AttachmentPlaceholder
          icon={RotateCw}
          text={t("attachments.reloadPicture")}
          style={styles.image}
        />
      </Touchable>
    );
  }
  return (
    <AttachmentPlaceholder
      icon={ImageIcon}
      text={t("attachments.downloading")}
      style={styles.image}
    >
      <ProgressBar label={t("attachments.downloading")} progress={progress} />
    </AttachmentPlaceholder>
  );
}

/** Shows a picture's thumbnail, or downloads a picture that has none. */
export function ImageAttachment({ message, attachment }) {
  const uri = getThumbnailUri(attachment);
  return uri ? (
    <PictureButton message={message} uri={uri} />
  ) : (
    <DownloadedPicture message={message} />
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3, width: "100%" },
});
