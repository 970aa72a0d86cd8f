import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useAppServices } from "#hooks/app/useAppServices";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createAttachmentQuery } from "#services/chat/messageQueries";
import { canOpenShareSheet } from "#services/transfer/shareFile";

/**
 * Returns the name, type and size of a message's attachment. An unsent message
 * carries its own, which stay in use once it is sent.
 */
export function useAttachment(message) {
  const services = useUserServices();
  const [ownAttachment] = useState(message.attachment);
  const { data, status, retry } = useLiveQuery(
    message.attachment ? null : createAttachmentQuery(services, message),
  );
  return { data: ownAttachment ?? data, status, retry };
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

  function getStatus() {
    if (data) {
      return "ready";
    }
    if (!isReachable) {
      return "offline";
    }
    return isError ? "error" : "loading";
  }

  return { data, status: getStatus(), retry: () => refetch(), progress };
}

/** Downloads a message's PDF on `open`, and hands it to the system. */
export function useOpenFile(message, mime) {
  const { sharing } = useAppServices().adapters;
  const services = useUserServices();
  const { loadUri, progress } = useFileLoader(message);
  const openMutation = useMutation({
    mutationFn: (uri) => sharing.openFile(uri, mime),
  });
  const downloadMutation = useMutation({ mutationFn: loadUri });

  function handleDownloaded(uri) {
    // Android refuses to start a second viewer.
    if (canOpenShareSheet(services) && !openMutation.isPending) {
      openMutation.mutate(uri);
    }
  }

  return {
    // React Query skips this `onSuccess` if the user has left the chat.
    open: () =>
      downloadMutation.mutate(undefined, { onSuccess: handleDownloaded }),
    isDownloading: downloadMutation.isPending,
    progress,
    error: downloadMutation.error ?? openMutation.error,
  };
}
