import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CopyTextButton } from "#blocks/forms/CopyTextButton";
import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";

/** Copies or deletes a draft's `text` that can no longer be sent. */
export function UnsentDraftActions({ text, onDelete }) {
  const { t } = useTranslation("common");
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Row gap="xl" wrap>
      <CopyTextButton text={text} />
      <LinkButton
        label={t("deleteDraft")}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t("deleteDraftTitle")}
        message={t("deleteDraftMessage")}
        confirmLabel={t("delete")}
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}
