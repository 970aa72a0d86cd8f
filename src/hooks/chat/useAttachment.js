import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createAttachmentQuery } from "#services/chat/messageQueries";
import { canOpenShareSheet, shareFile } from "#services/files/shareFile";

/**
 * Returns the name, type and size of a message's attachment. An unsent message
 * carries its own, which stay in use once it is sent.
 */
export function useAttachment(message) {
  const services = useUserServices();
  const [ownAttachment] = useState(message.attachment);
  const { data, status } = useLiveQuery(
    message.attachment ? null : createAttachmentQuery(services, message),
  );
  return { attachment: ownAttachment ?? data, status };
}

function useFileLoader({ connectionId, attachmentId, attachment }) {
  const { outbox, getMediaStore, connectionFiles } = useUserServices();
  const [progress, setProgress] = useState(0);

  async function loadUri() {
    if (attachment) {
      return outbox.getAttachmentUri(attachment);
    }
    const uri = await getMediaStore(connectionId).getUrl(attachmentId, {
      onProgress: setProgress,
    });
    connectionFiles.addFile(connectionId, uri);
    return uri;
  }

  return { loadUri, progress };
}

/** Loads a message's image, now or as soon as there is a connection. */
export function useImageUri(message) {
  const { loadUri, progress } = useFileLoader(message);
  const isReachable = useIsOnline() || Boolean(message.attachment);
  const { data, isError, refetch } = useQuery({
    queryKey: ["imageUri", message.connectionId, message.attachmentId],
    queryFn: loadUri,
    enabled: isReachable,
  });
  return { uri: data, progress, isReachable, isError, reload: refetch };
}

/** Downloads a message's PDF on `open`, and hands it to the system. */
export function useOpenFile(message, mime) {
  const services = useUserServices();
  const { loadUri, progress } = useFileLoader(message);
  const share = useMutation({ mutationFn: (uri) => shareFile(uri, mime) });
  const download = useMutation({ mutationFn: loadUri });

  function handleDownloaded(uri) {
    if (canOpenShareSheet(services)) {
      share.mutate(uri);
    }
  }

  return {
    // React Query skips this `onSuccess` if the user has left the chat.
    open: () => download.mutate(undefined, { onSuccess: handleDownloaded }),
    isDownloading: download.isPending,
    progress,
    error: download.error ?? share.error,
  };
}
