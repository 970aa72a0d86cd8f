import { useNavigation } from "@react-navigation/native";
import ImageIcon from "lucide-react-native/icons/image";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { AttachmentPlaceholder } from "#blocks/chat/AttachmentPlaceholder";
import { Touchable } from "#components/buttons/Touchable";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { ROUTES } from "#constants/routes";
import { useImageUri } from "#hooks/chat/useAttachment";

export function ImageAttachment({ message }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const { uri, progress, isReachable, isError, reload } = useImageUri(message);

  if (uri) {
    return (
      <Touchable
        aria-label={t("attachments.openPicture")}
        onPress={() =>
          navigation.navigate(ROUTES.IMAGE_VIEWER, {
            connectionId: message.connectionId,
            uri,
          })
        }
      >
        <Image
          aria-label={t("attachments.picture")}
          source={{ uri }}
          style={styles.image}
        />
      </Touchable>
    );
  }
  if (!isReachable) {
    return (
      <AttachmentPlaceholder
        icon={ImageIcon}
        text={t("attachments.needsConnection")}
        style={styles.image}
      />
    );
  }
  if (isError) {
    return (
      <Touchable
        aria-label={t("attachments.reloadPicture")}
        onPress={() => reload()}
      >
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

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3, width: "100%" },
});
