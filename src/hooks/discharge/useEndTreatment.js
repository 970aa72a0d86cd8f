import { useMutation } from "@tanstack/react-query";

import { messageBodySchema } from "#domain/chat/message";
import { useUserServices } from "#hooks/app/useUserServices";
import { useChatDraft } from "#hooks/chat/useChatDraft";

/**
 * Returns the closing message, with the translation key of its error. It is the
 * chat's draft, so it can still be copied if the client disconnects first.
 */
export function useClosingMessage(connectionId) {
  const draft = useChatDraft(connectionId);
  const { data: body, error } = messageBodySchema.safeParse(draft.text);
  return { ...draft, body, errorKey: error?.issues[0].message ?? null };
}

/**
 * Returns the mutation that ends a treatment with its closing message.
 * `onSuccess({ isMessageSent })` runs even if the ending has unmounted the caller.
 */
export function useEndTreatment(connectionId, { onSuccess }) {
  const { callFunction } = useUserServices();
  const { body, draftId } = useClosingMessage(connectionId);
  return useMutation({
    mutationFn: () =>
      callFunction("endConnection", {
        connectionId,
        closingMessage: body ? { id: draftId, body } : null,
      }),
    onSuccess,
  });
}
