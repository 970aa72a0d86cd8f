import { useMutation } from "@tanstack/react-query";
import { useContext, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppServices } from "#hooks/app/useAppServices";
import { ClientServicesContext } from "#hooks/app/useClientServices";
import { useUserServices } from "#hooks/app/useUserServices";
import { writeJsonExport } from "#services/transfer/writeJsonExport";
import { canOpenShareSheet } from "#services/transfer/shareFile";

const INITIAL_PROGRESS = { recordCount: 0, fraction: 0 };

/**
 * `exportMutation` creates the export, then runs `shareMutation` with its URI.
 * Unmounting cancels the export and removes the partial file.
 */
export function useJsonExport() {
  const { t } = useTranslation("transfer");
  const { fileSystem, sharing } = useAppServices().adapters;
  const userServices = useUserServices();
  const clientServices = useContext(ClientServicesContext);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const controllerRef = useRef(null);
  const shareMutation = useMutation({
    mutationFn: (uri) => sharing.shareFile(uri, "application/json"),
  });
  const exportMutation = useMutation({
    mutationFn() {
      setProgress(INITIAL_PROGRESS);
      controllerRef.current = new AbortController();
      return writeJsonExport(clientServices ?? userServices, {
        fileSystem,
        incompleteNotice: t("json.incomplete"),
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
    },
    onSuccess({ uri }) {
      if (canOpenShareSheet(userServices)) {
        shareMutation.mutate(uri);
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { exportMutation, shareMutation, progress };
}
