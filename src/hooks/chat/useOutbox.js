import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserServices } from "#hooks/app/useUserServices";
import { useRecords } from "#hooks/collections/useRecords";
import { toMessage } from "#services/chat/createMessageSender";
import { isDeliveryUncertain } from "#services/chat/createOutbox";

function selectTimedOutIds(sendsById) {
  return Object.keys(sendsById).filter((id) => sendsById[id].isTimedOut);
}

function toUnsentMessage(record, { userId, timedOutIds }) {
  const isRefused = record.syncState === "failed";
  return {
    ...toMessage(record, userId),
    attachment: record.attachment,
    state: isRefused || timedOutIds.includes(record.id) ? "failed" : "sending",
    isRefused,
    isDeliveryUncertain: isDeliveryUncertain(record),
  };
}

/** Returns a chat's messages that are in the outbox, with the newest first. */
export function useUnsentMessages(connectionId) {
  const { outbox, userId } = useUserServices();
  const { data: records, status, retry } = useRecords(outbox.collection);
  const timedOutIds = useStore(outbox.sendStore, useShallow(selectTimedOutIds));
  const unsentMessages = useMemo(
    () =>
      records
        .filter((record) => record.connectionId === connectionId)
        .map((record) => toUnsentMessage(record, { userId, timedOutIds }))
        .reverse(),
    [records, connectionId, userId, timedOutIds],
  );
  return { data: unsentMessages, status, retry };
}

export function useFailedCount(connectionId) {
  const { data: unsentMessages } = useUnsentMessages(connectionId);
  return unsentMessages.filter(({ state }) => state === "failed").length;
}

/** Returns the uploaded fraction of an unsent message's attachment. */
export function useUploadProgress(messageId) {
  const { sendStore } = useUserServices().outbox;
  return useStore(sendStore, (sends) => sends[messageId]?.progress ?? 0);
}

export function useRetryMessage() {
  const { outbox } = useUserServices();
  return useMutation({ mutationFn: (id) => outbox.retry(id) });
}

/** `onSuccess` receives "removed", "uncertain" or "sent". */
export function useRemoveMessage(id, { onSuccess }) {
  const { outbox } = useUserServices();
  return useMutation({ mutationFn: () => outbox.remove(id), onSuccess });
}
