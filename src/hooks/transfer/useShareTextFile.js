import { useMutation } from "@tanstack/react-query";

import { useAppServices } from "#hooks/app/useAppServices";
import { useShareFile } from "#hooks/transfer/useShareFile";
import { writeTextFile } from "#services/transfer/shareFile";

/** Returns a mutation of `{ fileName, mimeType, textParts }`. */
export function useShareTextFile() {
  const { fileSystem } = useAppServices().adapters;
  const shareFile = useShareFile();
  return useMutation({
    mutationFn: async (file) =>
      shareFile(await writeTextFile(fileSystem, file), file.mimeType),
  });
}
