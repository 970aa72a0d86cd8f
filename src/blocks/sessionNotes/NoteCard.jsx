import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Avatar } from "#components/labels/Avatar";
import { AppText } from "#components/texts/AppText";
import { getAuthor } from "#domain/sessions/session";
import { useCurrentUser } from "#hooks/app/useCurrentUser";

const TONES_BY_ROLE = { client: "primary", therapist: "accent" };

/** Shows a note's text or input, `children`, under its author's name and colour. */
export function NoteCard({ connection, authorId, children }) {
  const { t } = useTranslation("sessionNotes");
  const { userId } = useCurrentUser();
  const { name, role } = getAuthor(connection, authorId);
  const tone = TONES_BY_ROLE[role];

  return (
    <Card>
      <Stack gap="sm">
        <Row>
          <Avatar name={name} tone={tone} size={28} />
          <AppText variant="labelStrong" color={tone} style={styles.author}>
            {authorId === userId ? t("ownAuthor", { name }) : name}
          </AppText>
        </Row>
        {children}
      </Stack>
    </Card>
  );
}

export function ReadOnlyNote({ connection, note }) {
  return (
    <NoteCard connection={connection} authorId={note.authorId}>
      <AppText selectable>{note.text}</AppText>
    </NoteCard>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1 },
});
