import { useMutation } from "@tanstack/react-query";

import { useAppServices } from "#hooks/app/useAppServices";
import { shareTextFile } from "#services/files/shareFile";

/** Returns a mutation of `{ fileName, mimeType, textParts }`. */
export function useShareTextFile() {
  const { fileSystem } = useAppServices().adapters;
  return useMutation({ mutationFn: (file) => shareTextFile(fileSystem, file) });
}
