import { useRef, useState } from "react";

import { messageBodySchema } from "#domain/chat/message";
import { useReportError } from "#hooks/app/useReportError";
import { useUserServices } from "#hooks/app/useUserServices";
import { useAttachmentPicker } from "#hooks/chat/useAttachmentPicker";
import { useChatDraft } from "#hooks/chat/useChatDraft";
import { useReferenceDraft } from "#hooks/chat/useReferenceDraft";

/** Returns the next message's text, attachment and reference, and `sendMessage`. */
export function useComposer(connectionId) {
  const reportError = useReportError();
  const { outbox } = useUserServices();
  const { text, setText, removeSentText } = useChatDraft(connectionId);
  const picker = useAttachmentPicker(connectionId);
  const { reference, removeReference } = useReferenceDraft(connectionId);
  const [saveStatus, setSaveStatus] = useState("idle");
  // A second tap can come before the render that disables the button.
  const isSavingRef = useRef(false);

  const { data: body, error } = messageBodySchema.safeParse(text);
  const { attachment } = picker;
  const hasContent =
    Boolean(body || attachment) || reference?.type === "article";
  const isBusy = saveStatus === "saving" || picker.isPicking;

  async function sendMessage() {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setSaveStatus("saving");
    try {
      await outbox.enqueue({
        connectionId,
        body: body || null,
        attachment,
        reference,
      });
      removeSentText(text);
      picker.clearSelection();
      removeReference();
      setSaveStatus("idle");
    } catch (error) {
      reportError("chat.enqueueMessage", error);
      setSaveStatus("failed");
    } finally {
      isSavingRef.current = false;
    }
  }

  return {
    text,
    setText,
    textErrorKey: error?.issues[0].message ?? null,
    picker,
    reference,
    removeReference,
    isBusy,
    hasSaveFailed: saveStatus === "failed",
    canSend: !error && !isBusy && hasContent,
    sendMessage,
  };
}
