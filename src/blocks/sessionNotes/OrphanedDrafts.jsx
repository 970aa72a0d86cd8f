import { useTranslation } from "react-i18next";

import { UnsentDraftActions } from "#blocks/forms/UnsentDraftActions";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { AppText } from "#components/texts/AppText";
import { useOrphanedDrafts } from "#hooks/sessionNotes/useOrphanedDrafts";

const PREVIEW_LINE_COUNT = 4;

function OrphanedDraftCard({ text, lineCount, onDelete }) {
  const { t } = useTranslation("sessionNotes");

  return (
    <Card>
      <Stack gap="sm">
        <Notice
          tone="danger"
          title={t("unsaved.title")}
          message={t("unsaved.message")}
        />
        <AppText selectable={!lineCount} numberOfLines={lineCount}>
          {text}
        </AppText>
        <UnsentDraftActions text={text} onDelete={onDelete} />
      </Stack>
    </Card>
  );
}

/**
 * The user's unsent drafts of closed sessions: in full for `sessionId`, or
 * else a preview for every session.
 */
export function OrphanedDrafts({ sessionId }) {
  return useOrphanedDrafts(sessionId).map(({ key, text, remove }) => (
    <OrphanedDraftCard
      key={key}
      text={text}
      lineCount={sessionId ? undefined : PREVIEW_LINE_COUNT}
      onDelete={remove}
    />
  ));
}
