import { useMutation, useQuery } from "@tanstack/react-query";

import { useAppServices } from "#hooks/app/useAppServices";
import { useIsAppActive } from "#hooks/app/useIsAppActive";
import { useReportError } from "#hooks/app/useReportError";
import { useUserServices } from "#hooks/app/useUserServices";
import { useDraft } from "#hooks/drafts/useDraft";
import { getChatDraftKey } from "#services/chat/chatDrafts";
import { getAttachmentUri } from "#services/media/attachmentFiles";
import {
  isPhotoAccessDenied,
  pickAttachment,
} from "#services/media/pickAttachment";

/** Reads the permission again each time the app returns to the foreground. */
export function useIsPhotoAccessDenied() {
  const { data } = useQuery({
    queryKey: ["isPhotoAccessDenied"],
    queryFn: isPhotoAccessDenied,
    enabled: useIsAppActive(),
  });
  return data ?? false;
}

/** Holds the `attachment` of a chat's next message, which is kept on the device. */
export function useAttachmentPicker(connectionId) {
  const reportError = useReportError();
  const { connectionFiles, outbox } = useUserServices();
  const { fileSystem } = useAppServices().adapters;
  const attachment =
    useDraft(getChatDraftKey("attachment", connectionId)) ?? null;
  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn(source) {
      const selection = await pickAttachment(fileSystem, source);
      if (selection) {
        await outbox.saveDraftAttachment(connectionId, selection.attachment);
        connectionFiles.addFile(connectionId, selection.uri);
      }
    },
  });

  function clearSelection() {
    if (attachment) {
      outbox.removeDraftAttachment(connectionId);
    }
    reset();
  }

  function discardSelection() {
    // After a failure, the next launch clears the cache.
    fileSystem
      .removeFile(getAttachmentUri(fileSystem, attachment))
      .catch((error) => reportError("chat.discardAttachment", error));
    clearSelection();
  }

  return {
    attachment,
    isPicking: isPending,
    error,
    pickFrom: mutate,
    clearSelection,
    discardSelection,
  };
}
