import truncate from "es-toolkit/compat/truncate";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AbsenceEditor } from "#blocks/chat/AbsenceEditor";
import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { useToast } from "#components/feedback/Toast";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { MAX_AVAILABILITY_NOTE_LENGTH } from "#domain/chat/message";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import {
  useAvailabilityForm,
  useAvailabilityNote,
} from "#hooks/chat/useAvailabilityNote";

const PREVIEW_OPTIONS = { length: 32, separator: " ", omission: "…" };

function AvailabilitySheet({ savedNote, onClose }) {
  const { t } = useTranslation("chat");
  const showToast = useToast();
  const { form, saveMutation } = useAvailabilityForm({
    savedNote,
    onSaved() {
      showToast({ message: t("availability.saved") });
      onClose();
    },
  });

  return (
    <BottomSheet isVisible title={t("availability.ownTitle")} onClose={onClose}>
      <FormTextField
        form={form}
        name="availabilityNote"
        label={t("availability.label")}
        hint={t("availability.hint")}
        characterLimit={MAX_AVAILABILITY_NOTE_LENGTH}
        multiline
        autoFocus
      />
      <SubmitButton
        form={form}
        mutation={saveMutation}
        label={t("common:save")}
      />
    </BottomSheet>
  );
}

/** Shows therapists the note and absence that their clients see, with editors. */
export function AvailabilityEditor() {
  const { t } = useTranslation("chat");
  const savedNote = useAvailabilityNote(useCurrentUser().userId);
  const [isEditing, setIsEditing] = useState(false);

  if (savedNote === undefined) {
    return null;
  }
  const description =
    truncate(savedNote, PREVIEW_OPTIONS) || t("availability.prompt");
  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarClock}
          label={t("availability.ownTitle")}
          description={description}
          onPress={() => setIsEditing(true)}
        />
        <AbsenceEditor />
      </ListGroup>
      {isEditing && (
        <AvailabilitySheet
          savedNote={savedNote}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
