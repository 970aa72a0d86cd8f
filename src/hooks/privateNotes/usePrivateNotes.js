import { useMutation } from "@tanstack/react-query";

import { listFormerClients } from "#domain/connections/connection";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { useGrowingQuery } from "#hooks/query/useGrowingQuery";
import {
  createEndedConnectionsQuery,
  createPrivateNotesQuery,
} from "#services/privateNotes/privateNoteQueries";
import { deletePrivateNote } from "#services/privateNotes/privateNoteWrites";

/** Returns the user's notes on a session or else a client, newest first. */
export function usePrivateNotes({ clientId, sessionId }) {
  const services = useUserServices();
  return useGrowingQuery((maxCount) =>
    createPrivateNotesQuery(services, { clientId, sessionId, maxCount }),
  );
}

export function useDeletePrivateNote(noteId) {
  const services = useUserServices();
  return useMutation({ mutationFn: () => deletePrivateNote(services, noteId) });
}

/** Returns the result of listFormerClients, newest first. */
export function useFormerClients() {
  const services = useUserServices();
  const { data, ...state } = useGrowingQuery((maxCount) =>
    createEndedConnectionsQuery(services, maxCount),
  );
  const { data: connections } = useConnections();
  return { data: listFormerClients(data, connections), ...state };
}
