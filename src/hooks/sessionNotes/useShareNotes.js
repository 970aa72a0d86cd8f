import { useMutation } from "@tanstack/react-query";

import { createId } from "#domain/common/ids";
import { useAppServices } from "#hooks/app/useAppServices";
import { useUserServices } from "#hooks/app/useUserServices";
import { useShareFile } from "#hooks/transfer/useShareFile";
import { writeTextFile } from "#services/transfer/shareFile";

/** Returns a mutation that shares a result of useNotesFile. */
export function useShareNotes(connectionId) {
  const { fileSystem } = useAppServices().adapters;
  const { connectionFiles } = useUserServices();
  const shareFile = useShareFile();

  async function shareNotes(file) {
    // Two clients' notes of one day have the same `fileName`, and the receiving
    // app may read the first after the second has been written.
    const directoryName = createId();
    const uri = await writeTextFile(fileSystem, { ...file, directoryName });
    connectionFiles.addFile(connectionId, uri);
    await shareFile(uri, "text/plain");
  }

  return useMutation({ mutationFn: shareNotes });
}
