import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { TextField } from "#components/inputs/TextField";
import { MAX_NOTE_LENGTH } from "#domain/sessionNotes/sessionNotes";
import { useHasDraftWriteFailed } from "#hooks/drafts/useDraft";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

/** Edits `draft`, a result of usePrivateDraft. With `onClose`, it can be cancelled. */
export function PrivateNoteForm({ label, draft, onClose }) {
  const { t } = useTranslation("privateNotes");
  const { text, setText, mutation } = draft;
  const errorMessage = useErrorMessage(mutation.error);
  const draftHint = useHasDraftWriteFailed() ? t("inMemory") : t("draft");
  const { length } = text.trim();
  const isTooLong = length > MAX_NOTE_LENGTH;

  function handleCancel() {
    setText("");
    onClose();
  }

  return (
    <Stack gap="sm">
      <TextField
        multiline
        label={label}
        value={text}
        readOnly={mutation.isPending}
        hint={text ? draftHint : null}
        error={isTooLong ? t("tooLong", { length }) : errorMessage}
        onChangeText={setText}
      />
      {(length > 0 || onClose) && (
        <Row justify="flex-end" wrap>
          {onClose && (
            <Button
              variant="text"
              label={t("discard")}
              onPress={handleCancel}
            />
          )}
          <Button
            variant="secondary"
            label={t("save")}
            isBusy={mutation.isPending}
            isDisabled={length === 0 || isTooLong}
            onPress={() => mutation.mutate(undefined, { onSuccess: onClose })}
          />
        </Row>
      )}
    </Stack>
  );
}
