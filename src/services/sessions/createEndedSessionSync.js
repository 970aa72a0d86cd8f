import { noop } from "es-toolkit";

import { ENDED_SESSION_PAGE_SIZE } from "#domain/sessions/session";
import { subscribeWhileOnline } from "#services/app/connectivity";
import {
  createEndedSessionsQuery,
  createNotesQuery,
  createSessionQuery,
  createTopicsQuery,
} from "#services/sessions/sessionQueries";
import { createScheduler } from "#services/sync/createScheduler";

/**
 * Stores a client's newest page of ended sessions, with their notes and topics,
 * for reading offline. An ended session never changes, so each is fetched once,
 * and a launch with nothing new costs one read.
 */
export function createEndedSessionSync({ liveQueries, ...services }) {
  const { connectivity, reportError } = services;
  const scheduler = createScheduler({
    ...services,
    runTask: storeEndedSessions,
    name: "endedSessions",
  });
  let lastSession = null;
  let unsubscribe = noop;

  async function storeQuery({ queryKey, fetchValue }, signal) {
    const value = await fetchValue({ signal });
    liveQueries.setValue(queryKey, value);
    return value;
  }

  async function storeNewestPage(signal) {
    const { id, connectionId } = lastSession;
    const pageQuery = createEndedSessionsQuery(services, {
      connectionId,
      maxCount: ENDED_SESSION_PAGE_SIZE,
    });
    const page = await liveQueries.readStoredValue(pageQuery.queryKey);
    return page?.[0]?.id === id ? page : storeQuery(pageQuery, signal);
  }

  async function storeSession(session, signal) {
    const { queryKey } = createSessionQuery(services, session.id);
    const storedSession = await liveQueries.readStoredValue(queryKey);
    if (storedSession?.status !== "ended") {
      await storeQuery(createNotesQuery(services, session.id), signal);
      await storeQuery(createTopicsQuery(services, session.id), signal);
      // Last, because its status marks the notes and topics as complete.
      liveQueries.setValue(queryKey, session);
    }
  }

  async function storeEndedSessions(signal) {
    const sessions = lastSession ? await storeNewestPage(signal) : [];
    for (const session of sessions) {
      await storeSession(session, signal);
    }
  }

  function handleLastSession([session]) {
    lastSession = session;
    scheduler.requestRun();
  }

  function handleListenerError(error) {
    // After "unavailable", the listener stays open and recovers.
    if (error.code !== "unavailable") {
      reportError("sync.endedSessions", error);
    }
  }

  function start() {
    const { subscribe } = createEndedSessionsQuery(services, {
      connectionId: null,
      maxCount: 1,
    });
    scheduler.start();
    unsubscribe = subscribeWhileOnline(connectivity, () =>
      subscribe(handleLastSession, handleListenerError),
    );
  }

  function stop() {
    unsubscribe();
    return scheduler.stop();
  }

  return { start, stop };
}
