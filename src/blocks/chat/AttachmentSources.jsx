import { openSettings } from "expo-linking";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "#components/buttons/Button";
import { Row } from "#components/containers/Row";
import { Notice } from "#components/feedback/Notice";
import { AppText } from "#components/texts/AppText";
import { useIsPhotoAccessDenied } from "#hooks/chat/useAttachmentPicker";

/**
 * The choice between "photos" and "files". It is not a sheet, because iOS cannot
 * present a picker while a modal is closing.
 */
export function AttachmentSources({ onSelect }) {
  const { t } = useTranslation("chat");
  const isAccessDenied = useIsPhotoAccessDenied();
  const buttonProps = { variant: "secondary", style: styles.button };

  return (
    <>
      <Row wrap>
        <Button
          {...buttonProps}
          label={t("composer.photos")}
          icon={ImageIcon}
          isDisabled={isAccessDenied}
          onPress={() => onSelect("photos")}
        />
        <Button
          {...buttonProps}
          label={t("composer.files")}
          icon={FileText}
          onPress={() => onSelect("files")}
        />
      </Row>
      {isAccessDenied ? (
        <Notice
          message={t("composer.accessDenied")}
          actionLabel={t("composer.openSettings")}
          onActionPress={() => openSettings()}
        />
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t("composer.hint")}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
