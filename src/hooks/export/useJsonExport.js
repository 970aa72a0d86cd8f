import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useAppServices } from "#hooks/app/useAppServices";
import { useUserServices } from "#hooks/app/useUserServices";
import { writeJsonExport } from "#services/export/writeJsonExport";
import { canOpenShareSheet, shareFile } from "#services/files/shareFile";

const INITIAL_PROGRESS = { recordCount: 0, fraction: 0 };

/**
 * Returns the mutation `write`, which creates the export and then runs `share`
 * with its URI. Unmounting cancels the export and removes the partial file.
 */
export function useJsonExport() {
  const { fileSystem } = useAppServices().adapters;
  const userServices = useUserServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const controllerRef = useRef(null);
  const share = useMutation({
    mutationFn: (uri) => shareFile(uri, "application/json"),
  });
  const write = useMutation({
    mutationFn() {
      setProgress(INITIAL_PROGRESS);
      controllerRef.current = new AbortController();
      return writeJsonExport(userServices, {
        fileSystem,
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
    },
    onSuccess(uri) {
      if (canOpenShareSheet(userServices)) {
        share.mutate(uri);
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { write, share, progress };
}
