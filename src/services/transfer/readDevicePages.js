import { compact, omit, pick, uniqBy } from "es-toolkit";

import { RESTRICTION_FIELDS } from "#services/account/createProfileService";
import { getContent } from "#services/collections/recordContent";

const USER_FIELDS = ["displayName", "email", "gpPhone", "activeTherapistId"];
const INTERNAL_FIELDS = [
  "hasEndingNotice",
  "hasMessage",
  "isDeleted",
  "isMailed",
  "unreadCounts",
  "unreadMailSince",
  "versionId",
];

// Of these, the device holds only stored query results and unsent records.
const SERVER_COLLECTIONS = [
  "therapistProfiles",
  "notices",
  "auditEvents",
  "helpTickets",
  "privateNotes",
  "connections",
  "sessions",
  "notes",
  "agendaTopics",
  "messages",
  "readReceipts",
  "attachments",
  "chunks",
];

/** Returns the export's collection of a query's documents, and their parent's id. */
function getQueryTarget([queryName, parentId, subcollectionName]) {
  switch (queryName) {
    case "session":
      return subcollectionName
        ? { collectionName: subcollectionName, sessionId: parentId }
        : { collectionName: "sessions" };
    case "upcomingSessions":
    case "endedSessions":
      return { collectionName: "sessions" };
    case "attachment":
      return { collectionName: "attachments", connectionId: parentId };
    default:
      return { collectionName: queryName };
  }
}

function selectDocuments(storedQueries, name) {
  const documents = storedQueries.flatMap(({ queryKey, value }) => {
    const { collectionName, ...parentIds } = getQueryTarget(queryKey);
    return collectionName === name
      ? compact([value].flat()).map((data) => ({ ...parentIds, ...data }))
      : [];
  });
  return uniqBy(documents, ({ id }) => id);
}

function buildUser({ userId, role, profile }) {
  const values = profile.getProfile();
  return {
    id: userId,
    role,
    ...pick(values, USER_FIELDS),
    preferences: omit(values, [...USER_FIELDS, ...RESTRICTION_FIELDS]),
  };
}

function createPage(collectionName, documents) {
  const records = documents.map((document) => omit(document, INTERNAL_FIELDS));
  return { collectionName, records };
}

function listOwnCollections({ collections = {} }) {
  return Object.values(collections).filter(
    ({ definition }) => !definition.isTopLevel,
  );
}

/** Returns the collections of which the device has no full copy. */
export function listIncompleteCollections(services) {
  const unpulledNames = listOwnCollections(services)
    .filter(({ syncStore }) => !syncStore.getState().hasCompletedFirstPull)
    .map(({ name }) => name);
  return [...unpulledNames, ...SERVER_COLLECTIONS];
}

/** Yields the device's copy of what `exportUserData` would return. */
export async function* readDevicePages(services) {
  yield createPage("users", [buildUser(services)]);
  for (const { name, getRecords } of listOwnCollections(services)) {
    yield createPage(name, getRecords().map(getContent));
  }
  const storedQueries = await services.liveQueries.listStoredQueries();
  for (const name of SERVER_COLLECTIONS) {
    yield createPage(name, selectDocuments(storedQueries, name));
  }
}
