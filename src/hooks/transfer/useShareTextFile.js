import { useMutation } from "@tanstack/react-query";

import { useAppServices } from "#hooks/app/useAppServices";
import { shareTextFile } from "#services/transfer/shareFile";

/** Returns a mutation of `{ fileName, mimeType, textParts }`. */
export function useShareTextFile() {
  const { adapters } = useAppServices();
  return useMutation({ mutationFn: (file) => shareTextFile(adapters, file) });
}
