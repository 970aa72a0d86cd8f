import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";

import {
  buildActivity,
  buildBookmark,
  buildGoal,
  buildQuestionnaireResponse,
  buildRegistration,
  buildSafetyPlanItem,
  buildTask,
  buildTaskOccurrence,
  SYNC_FIELDS,
} from "./documents.js";

/** Records that the rules accept, by collection name. A collection can have none. */
export const VALID_RECORDS = {
  registrations: [
    buildRegistration({ id: "shared" }),
    buildRegistration({ id: "private", isPrivate: true }),
  ],
  tasks: [
    buildTask({ id: "own" }),
    buildTask({ id: "assigned", assignedBy: "therapist" }),
    buildTask({ id: "former", assignedBy: "formerTherapist" }),
  ],
  activities: [
    buildActivity(),
    buildActivity({ id: "alcohol", name: null, isHidden: true }),
  ],
  taskOccurrences: [
    buildTaskOccurrence({ seriesId: "own" }),
    buildTaskOccurrence({ seriesId: "assigned", assignedBy: "therapist" }),
    buildTaskOccurrence({ seriesId: "former", assignedBy: "formerTherapist" }),
  ],
  bookmarks: [buildBookmark({ id: "sleep" })],
  questionnaireResponses: [
    buildQuestionnaireResponse({ id: "shared" }),
    buildQuestionnaireResponse({ id: "private", isPrivate: true }),
  ],
  goals: [
    buildGoal({ id: "shared" }),
    buildGoal({ id: "private", isPrivate: true }),
  ],
  safetyPlanItems: [
    buildSafetyPlanItem({ id: "private" }),
    buildSafetyPlanItem({ id: "shared", sharedWithTherapistId: "therapist" }),
    buildSafetyPlanItem({
      id: "former",
      sharedWithTherapistId: "formerTherapist",
    }),
  ],
};

/** Returns one record for each sharing state, with only the fields that decide access. */
function deriveRecords({ merge, therapistRead }) {
  const buildRecord = (id, therapistId) => ({
    ...SYNC_FIELDS,
    id,
    ...therapistRead?.getFieldValues(therapistId),
  });
  const privateRecord = {
    ...buildRecord("private", null),
    ...merge.privateValues,
  };
  return therapistRead
    ? [
        privateRecord,
        buildRecord("shared", "therapist"),
        buildRecord("former", "formerTherapist"),
      ]
    : [privateRecord];
}

/** Returns the client's stored records of a synced collection. */
export function listSyncedRecords(collectionName) {
  return (
    VALID_RECORDS[collectionName] ??
    deriveRecords(COLLECTION_DEFINITIONS[collectionName])
  );
}
