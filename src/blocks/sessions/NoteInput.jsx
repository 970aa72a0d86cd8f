import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppTextInput } from "#components/inputs/AppTextInput";
import { Field } from "#components/inputs/Field";
import { MAX_NOTE_LENGTH } from "#domain/sessionNotes";
import { useHasDraftWriteFailed } from "#hooks/app/useDraft";
import { useCanSendNotes, useOwnNote } from "#hooks/sessions/useNotes";

/** One of the user's notes, saved while typing. `number` counts their own. */
export function NoteInput({ sessionId, noteId, number, autoFocus }) {
  const { t } = useTranslation("sessions");
  const { text, setText, isSent } = useOwnNote({ sessionId, noteId });
  const offlineState = useHasDraftWriteFailed() ? "unsaved" : "local";
  const unsentState = useCanSendNotes() ? "saving" : offlineState;
  const saveState = isSent ? "saved" : unsentState;
  const { length } = text;
  const error =
    length > MAX_NOTE_LENGTH ? t("errors.noteTooLong", { length }) : null;
  const hint = text ? t(`notes.states.${saveState}`) : t("notes.autosave");

  return (
    <Field error={error} hint={hint}>
      <AppTextInput
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        label={t("notes.label", { number })}
        accessibilityHint={error ?? hint}
        placeholder={t("notes.placeholder")}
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
