import { pick } from "es-toolkit";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { PrivateNoteForm } from "#blocks/privateNotes/PrivateNoteForm";
import { IconButton } from "#components/buttons/IconButton";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { useFormatters } from "#hooks/locale/useFormatters";
import { usePrivateDraft } from "#hooks/privateNotes/usePrivateDrafts";
import { useDeletePrivateNote } from "#hooks/privateNotes/usePrivateNotes";
import { spacing } from "#styles/tokens";

export function PrivateNoteCard({ note }) {
  const { t } = useTranslation("privateNotes");
  const time = useFormatters().formatInstant(note.createdAt);
  const draft = usePrivateDraft({
    ...pick(note, ["connectionId", "clientId", "sessionId"]),
    noteId: note.id,
    baseText: note.text,
  });
  const deleteMutation = useDeletePrivateNote(note.id);
  const [isEditing, setIsEditing] = useState(draft.text !== "");
  const [isDeleting, setIsDeleting] = useState(false);

  function handleEditPress() {
    draft.setText(draft.text || note.text);
    setIsEditing(true);
  }

  if (isEditing) {
    return (
      <Card>
        <PrivateNoteForm
          label={t("edit", { time })}
          draft={draft}
          onClose={() => setIsEditing(false)}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Icon icon={Lock} color="secondaryText" size={14} />
        <AppText variant="caption" color="secondaryText" style={styles.time}>
          {note.sessionId ? t("onSession", { time }) : time}
        </AppText>
        <IconButton
          icon={Pencil}
          label={t("edit", { time })}
          onPress={handleEditPress}
        />
        <IconButton
          icon={Trash}
          color="secondaryText"
          label={t("delete", { time })}
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      <AppText selectable>{note.text}</AppText>
      <MutationSheet
        isVisible={isDeleting}
        isDestructive
        mutation={deleteMutation}
        title={t("deleteTitle")}
        message={t("deleteMessage")}
        confirmLabel={t("common:delete")}
        onClose={() => setIsDeleting(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { marginRight: -spacing.md },
  time: { flex: 1 },
});
