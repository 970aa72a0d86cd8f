import ArrowUp from "lucide-react-native/icons/arrow-up";
import Paperclip from "lucide-react-native/icons/paperclip";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
} from "react-native";

import { AttachmentSources } from "#blocks/chat/AttachmentSources";
import { AttachmentSummary } from "#blocks/chat/AttachmentSummary";
import { ReferenceSummary } from "#blocks/references/ReferenceSummary";
import { IconButton } from "#components/buttons/IconButton";
import { Row } from "#components/containers/Row";
import { AppTextInput } from "#components/inputs/AppTextInput";
import { FieldError } from "#components/inputs/FieldError";
import { getErrorReason } from "#domain/common/errors";
import { useComposer } from "#hooks/chat/useComposer";
import { useFileSizeFormatter } from "#hooks/chat/useFileSizeFormatter";
import { CONTROL_HEIGHT, spacing, typography } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function PickerError({ error }) {
  const { t } = useTranslation("chat");
  const formatFileSize = useFileSizeFormatter();
  const size = formatFileSize(error.sizeBytes ?? 0);

  return (
    <FieldError message={t(`fileErrors.${getErrorReason(error)}`, { size })} />
  );
}

/** The input for a message's text and attachment, as a screen's footer. */
export function Composer({ connectionId }) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const composer = useComposer(connectionId);
  const { text, textErrorKey, picker, reference, isBusy } = composer;
  const [areSourcesVisible, setAreSourcesVisible] = useState(false);
  const singleLineHeight =
    CONTROL_HEIGHT + typography.body.lineHeight * Math.max(0, fontScale - 1);

  function handleSourceSelect(source) {
    setAreSourcesVisible(false);
    picker.pickFrom(source);
  }

  return (
    <>
      {areSourcesVisible && <AttachmentSources onSelect={handleSourceSelect} />}
      {picker.isPicking && (
        <ActivityIndicator
          aria-label={t("common:loading")}
          color={colors.primary}
        />
      )}
      {reference && (
        <Row>
          <ReferenceSummary
            connectionId={connectionId}
            reference={reference}
            style={styles.reference}
          />
          <IconButton
            icon={X}
            label={t("composer.removeReference")}
            color="secondaryText"
            isDisabled={isBusy}
            onPress={composer.removeReference}
          />
        </Row>
      )}
      {picker.attachment && (
        <AttachmentSummary attachment={picker.attachment}>
          <IconButton
            icon={X}
            label={t("composer.removeAttachment")}
            color="secondaryText"
            isDisabled={isBusy}
            onPress={picker.discardSelection}
          />
        </AttachmentSummary>
      )}
      {picker.error && <PickerError error={picker.error} />}
      {composer.hasSaveFailed && <FieldError message={t("errors.notSaved")} />}
      {textErrorKey && (
        <FieldError message={t(textErrorKey, { length: text.length })} />
      )}
      <Row align="flex-end">
        <IconButton
          icon={Paperclip}
          label={t("composer.attach")}
          aria-expanded={areSourcesVisible}
          isDisabled={picker.isPicking || picker.attachment !== null}
          onPress={() => setAreSourcesVisible(!areSourcesVisible)}
          style={[styles.button, styles.attachButton]}
        />
        <AppTextInput
          multiline
          label={t("composer.label")}
          placeholder={t("composer.placeholder")}
          value={text}
          hasError={textErrorKey !== null}
          onChangeText={composer.setText}
          containerStyle={styles.inputContainer}
          style={[styles.input, text === "" && { height: singleLineHeight }]}
        />
        <IconButton
          icon={ArrowUp}
          label={t("composer.send")}
          variant="primary"
          isDisabled={!composer.canSend}
          onPress={composer.sendMessage}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: 2 },
  attachButton: { marginHorizontal: -spacing.sm },
  reference: { flex: 1 },
  inputContainer: { flex: 1 },
  input: {
    borderRadius: CONTROL_HEIGHT / 2,
    maxHeight: 144,
    paddingHorizontal: spacing.lg,
  },
});
