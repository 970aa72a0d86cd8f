import { useMutation, useQuery } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useState } from "react";

import { useAppServices } from "#hooks/app/useAppServices";
import { useIsAppActive } from "#hooks/app/useIsAppActive";
import { useUserServices } from "#hooks/app/useUserServices";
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

/** Holds the `selection`, an `{ attachment, uri }`, for the next message. */
export function useAttachmentPicker(connectionId) {
  const { connectionFiles } = useUserServices();
  const { fileSystem } = useAppServices().adapters;
  const [selection, setSelection] = useState(null);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (source) => pickAttachment(fileSystem, source),
    onSuccess(result) {
      if (result) {
        connectionFiles.addFile(connectionId, result.uri);
        setSelection(result);
      }
    },
  });

  function clearSelection() {
    setSelection(null);
    reset();
  }

  function discardSelection() {
    // After a failure, the next launch clears the cache.
    fileSystem.removeFile(selection.uri).catch(noop);
    clearSelection();
  }

  return {
    selection,
    isPicking: isPending,
    error,
    pickFrom: mutate,
    clearSelection,
    discardSelection,
  };
}
