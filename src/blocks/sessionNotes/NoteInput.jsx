import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppTextInput } from "#components/inputs/AppTextInput";
import { Field } from "#components/inputs/Field";
import { MAX_NOTE_LENGTH } from "#domain/sessionNotes/sessionNotes";
import { useHasDraftWriteFailed } from "#hooks/drafts/useDraft";
import { useCanSendNotes, useOwnNote } from "#hooks/sessionNotes/useNotes";

/** One of the user's notes, saved while typing. `number` counts their own. */
export function NoteInput({ sessionId, noteId, number, autoFocus }) {
  const { t } = useTranslation("sessionNotes");
  const { text, setText, isSent } = useOwnNote({ sessionId, noteId });
  const offlineState = useHasDraftWriteFailed() ? "unsaved" : "local";
  const unsentState = useCanSendNotes() ? "saving" : offlineState;
  const saveState = isSent ? "saved" : unsentState;
  const { length } = text;
  const error = length > MAX_NOTE_LENGTH ? t("tooLong", { length }) : null;
  const hint = text ? t(`states.${saveState}`) : t("autosave");

  return (
    <Field error={error} hint={hint}>
      <AppTextInput
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        label={t("label", { number })}
        accessibilityHint={error ?? hint}
        placeholder={t("placeholder")}
        value={text}
        hasError={error !== null}
        onChangeText={setText}
        style={styles.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 100 },
});
