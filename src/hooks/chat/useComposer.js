import { useRef, useState } from "react";

import { messageBodySchema } from "#domain/message";
import { useUserServices } from "#hooks/app/useUserServices";
import { useAttachmentPicker } from "#hooks/chat/useAttachmentPicker";
import { useChatDraft } from "#hooks/chat/useChatDraft";

/** Returns the next message's text and attachment, and `sendMessage`. */
export function useComposer(connectionId) {
  const { outbox } = useUserServices();
  const { text, setText, removeSentText } = useChatDraft(connectionId);
  const picker = useAttachmentPicker(connectionId);
  const [saveStatus, setSaveStatus] = useState("idle");
  // A second tap can come before the render that disables the button.
  const isSavingRef = useRef(false);

  const { data: body, error } = messageBodySchema.safeParse(text);
  const attachment = picker.selection?.attachment ?? null;
  const isBusy = saveStatus === "saving" || picker.isPicking;

  async function sendMessage() {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setSaveStatus("saving");
    try {
      await outbox.enqueue({ connectionId, body: body || null, attachment });
      removeSentText(text);
      picker.clearSelection();
      setSaveStatus("idle");
    } catch {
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
    isBusy,
    hasSaveFailed: saveStatus === "failed",
    canSend: !error && !isBusy && Boolean(body || attachment),
    sendMessage,
  };
}
