// Results for a therapist's queries of a client's records, in an app of `renderScreen`.
// Test a query's filters, order and limit against the emulator.
import { parseSharedRecords } from "#domain/clientDetail/sharedRecords";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";

import { buildSyncedDocuments } from "../../../dev/seed/documents.js";
import { addTeardown } from "../common/teardowns.js";
import { waitUntil } from "../common/waitUntil.js";
import { buildRegistration } from "../journal/registrations.js";
import { showScreensAsOnline } from "./connections.js";

const QUERY_KINDS = ["sharedRecords", "bulkRecords"];

function setQueryRecords(liveQueries, queryKey, records) {
  const [, collectionName, criteria] = queryKey;
  liveQueries.setValue(queryKey, {
    ...parseSharedRecords(
      COLLECTION_DEFINITIONS[collectionName],
      buildSyncedDocuments(records, 0),
      criteria,
    ),
    clientId: criteria.clientId,
    hasMore: false,
  });
}

/** Gives each later query its whole collection in `recordsByCollection`. */
export async function provideSharedRecords(app, recordsByCollection) {
  await showScreensAsOnline(app);
  const { queryClient, liveQueries } = app.getUserServices();
  addTeardown(
    queryClient.getQueryCache().subscribe(({ type, query: { queryKey } }) => {
      const [kind, collectionName] = queryKey;
      if (type === "observerAdded" && QUERY_KINDS.includes(kind)) {
        const records = recordsByCollection[collectionName] ?? [];
        setQueryRecords(liveQueries, queryKey, records);
      }
    }),
  );
}

/**
 * Waits for the screen's query of `kind` that has `expectedCriteria`, and delivers
 * a registration for each of `overridesList`.
 */
export async function deliverRegistrations(
  app,
  { kind = "sharedRecords", ...expectedCriteria },
  overridesList,
) {
  const { queryClient, liveQueries } = app.getUserServices();
  const filters = {
    queryKey: [kind, "registrations", expectedCriteria],
    exact: false,
  };
  const queryKey = await waitUntil(
    () => queryClient.getQueryCache().find(filters).queryKey,
  );
  const records = overridesList.map((overrides) =>
    buildRegistration(overrides),
  );
  setQueryRecords(liveQueries, queryKey, records);
}
