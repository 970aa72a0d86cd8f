import { isEqual } from "es-toolkit";

import { createNotesQuery } from "#services/sessions/sessionQueries";

// Bounds the wait, so that a member who keeps typing cannot prevent End.
const MAX_POLL_COUNT = 4;

/**
 * Resolves once a session's notes have not changed for `noteDeliveryMs`, so that
 * the other member's throttled write has arrived.
 */
export async function waitForPendingNoteWrites(services, sessionId) {
  const { clock, timeouts } = services;
  const { fetchValue: fetchNotes } = createNotesQuery(services, sessionId);
  let previousNotes = await fetchNotes();

  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await new Promise((resolve) => {
      clock.startTimer(resolve, timeouts.noteDeliveryMs);
    });
    const notes = await fetchNotes();
    if (isEqual(notes, previousNotes)) {
      return;
    }
    previousNotes = notes;
  }
}
