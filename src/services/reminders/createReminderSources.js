import { QueryObserver, skipToken } from "@tanstack/react-query";
import { compact } from "es-toolkit";

import { listSeries } from "#domain/tasks/taskSeries";

function getLoadedRecords(collection) {
  const isLoaded = collection.store.getState().status === "ready";
  return isLoaded ? collection.getRecords() : null;
}

function getLoadedSeries({ tasks, taskOccurrences }) {
  const records = {
    tasks: getLoadedRecords(tasks),
    occurrences: getLoadedRecords(taskOccurrences),
  };
  return records.tasks && records.occurrences && listSeries(records);
}

/**
 * Reads and observes the data that reminders derive from. A therapist has no
 * `collections`. `sessionsQuery` is the live query of the upcoming sessions.
 */
export function createReminderSources({
  settings,
  collections,
  sessionsQuery,
  queryClient,
  liveQueries,
}) {
  const { queryKey } = sessionsQuery;
  const isJournalNeeded = () =>
    Boolean(collections && settings.getValues().journalReminderTime);

  /** A list that has not loaded is null. */
  function getValues() {
    return {
      settings: settings.getValues(),
      taskSeries: collections ? getLoadedSeries(collections) : [],
      registrations: isJournalNeeded()
        ? getLoadedRecords(collections.registrations)
        : [],
      sessions: queryClient.getQueryData(queryKey)?.value ?? null,
    };
  }

  function subscribe(onChange) {
    const sessionsObserver = new QueryObserver(queryClient, {
      queryKey,
      queryFn: skipToken,
      notifyOnChangeProps: ["data"],
    });
    const unsubscribers = compact([
      settings.store.subscribe(onChange),
      collections?.tasks.subscribe(onChange),
      collections?.taskOccurrences.subscribe(onChange),
      collections?.registrations.subscribe(() => {
        if (isJournalNeeded()) {
          onChange();
        }
      }),
      sessionsObserver.subscribe(onChange),
      liveQueries.observeQuery(sessionsQuery),
    ]);
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { getValues, subscribe };
}
