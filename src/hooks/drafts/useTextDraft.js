import { createId } from "#domain/common/ids";
import { useUserServices } from "#hooks/app/useUserServices";
import { useDraft } from "#hooks/drafts/useDraft";

/**
 * Returns the `text` of one input, which is stored as the draft
 * `{ id, text, ...fields }` under `draftKey` unless it is empty. `draftId` and
 * `removeUnchangedDraft` are as in useDraftForm.
 */
export function useTextDraft(draftKey, fields = {}) {
  const { drafts } = useUserServices();
  const draft = useDraft(draftKey);

  function setText(text) {
    return text
      ? drafts.saveDraft(draftKey, { ...fields, id: createId(), text })
      : drafts.removeDraft(draftKey);
  }

  /** Removes the prefix `sentText`, and keeps what was typed after it. */
  function removeSentText(sentText) {
    const currentText = drafts.getDraft(draftKey)?.text ?? "";
    if (currentText.startsWith(sentText)) {
      setText(currentText.slice(sentText.length));
    }
  }

  return {
    text: draft?.text ?? "",
    draftId: draft?.id ?? null,
    setText,
    removeSentText,
    removeUnchangedDraft: (draftId) =>
      drafts.removeUnchangedDraft(draftKey, draftId),
  };
}
