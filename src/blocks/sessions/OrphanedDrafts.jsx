import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CopyTextButton } from "#blocks/chat/CopyTextButton";
import { LinkButton } from "#components/buttons/LinkButton";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { AppText } from "#components/texts/AppText";
import { useOrphanedDrafts } from "#hooks/sessions/useOrphanedDrafts";

const PREVIEW_LINE_COUNT = 4;

function OrphanedDraftCard({ text, lineCount, onRemove }) {
  const { t } = useTranslation("sessions");
  const [isConfirming, setIsConfirming] = useState(false);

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
        <Row gap="xl" wrap>
          <CopyTextButton text={text} />
          <LinkButton
            label={t("unsaved.dismiss")}
            color="danger"
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      </Stack>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t("unsaved.dismissTitle")}
        message={t("unsaved.dismissMessage")}
        confirmLabel={t("common:delete")}
        onConfirm={onRemove}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

/**
 * The user's text that missed its session, to copy: in full for `sessionId`, or
 * else a preview for every session.
 */
export function OrphanedDrafts({ sessionId }) {
  return useOrphanedDrafts(sessionId).map(({ key, text, remove }) => (
    <OrphanedDraftCard
      key={key}
      text={text}
      lineCount={sessionId ? undefined : PREVIEW_LINE_COUNT}
      onRemove={remove}
    />
  ));
}
