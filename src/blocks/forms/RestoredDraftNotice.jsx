import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";

/** Shows that a form was restored from a draft. Confirms before `onDiscard`. */
export function RestoredDraftNotice({ onDiscard }) {
  const { t } = useTranslation("layout");
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        message={t("draft.restored")}
        actionLabel={t("draft.discard")}
        onActionPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t("draft.discardTitle")}
        message={t("draft.discardMessage")}
        confirmLabel={t("draft.confirmDiscard")}
        isDestructive
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
