import { activitySchema } from "#domain/activities/activities";
import { toDeviceDate } from "#domain/common/calendar";
import { markCopy, markUndeleted } from "#domain/conflicts/conflictCopies";
import {
  OCCURRENCE_MERGE_RULES,
  TASK_MERGE_RULES,
} from "#domain/conflicts/taskMergeRules";
import { goalSchema } from "#domain/goals/goal";
import {
  getRegistrationDate,
  isSharedRegistration,
  registrationSchema,
  THOUGHT_RECORD_TEXT_FIELDS,
  thoughtRecordSchema,
} from "#domain/journal/registration";
import { EMPTY_THOUGHT_RECORD } from "#domain/journal/registrationForm";
import { responseSchema } from "#domain/questionnaires/response";
import {
  OCCURRENCE_FIELDS,
  parseSharedOccurrence,
} from "#domain/tasks/occurrence";
import { parseSharedTask, TASK_DEFAULTS } from "#domain/tasks/task";

/**
 * No function of a definition receives a tombstone.
 *
 * @typedef {object} CollectionDefinition
 * @property {number} shardCount Part of the stored format: a change needs a
 *   storage migration.
 * @property {boolean} [isTopLevel] True if the back office writes it, and the
 *   app only pulls.
 * @property {string[]} [fields] The fields that this version knows.
 * @property {Object<string, string[]>} [nestedFields] The same, for each field
 *   that holds an object or a list of objects with an `id`.
 * @property {object} [defaults] The value of each field that a record may lack.
 * @property {(record: object) => object} [upgradeRecord] Converts an older
 *   shape, after `defaults`. Idempotent, and keeps the fields it does not know.
 * @property {string[]} [tombstoneFields] The fields that a deletion keeps.
 * @property {object} [restoredValues] Replace, in a record that a restored server
 *   lacks or has released, the values that require an assignment.
 * @property {MergeRules} [merge] What the three-way merge must know about the
 *   fields; see mergeRecords.js.
 * @property {(record: object) => boolean} [isShared] Whether the rules let a
 *   therapist read the record.
 * @property {TherapistRead} [therapistRead] Required with `isShared`.
 */

/**
 * @typedef {object} TherapistRead
 * @property {(therapistId: string) => object} getFieldValues The equality
 *   constraints that the rules require of a therapist's query.
 * @property {string} [instantField] Orders the query, newest first.
 * @property {(record: object) => string} [getDate] The local date of
 *   `instantField`. Required for a date range.
 * @property {(record: object) => object} [getBaselineValues] If a query reaches
 *   its limit, it also reads the oldest record with these field values.
 * @property {string[]} [bulkFields] The fields that a bulk read keeps: no texts.
 *   Requires the collection's name in the rules of `unshareSignals`.
 * @property {(record: object) => object|undefined} [parseRecord] Returns
 *   undefined for a malformed record. The rules cannot check a list's items.
 */

const ASSIGNED_RECORD_READ = {
  getFieldValues: (therapistId) => ({ assignedBy: therapistId }),
  instantField: "updatedAt",
  getDate: ({ updatedAt }) => toDeviceDate(updatedAt),
};

/** @type {Object<string, CollectionDefinition>} */
export const COLLECTION_DEFINITIONS = {
  activities: {
    shardCount: 1,
    fields: Object.keys(activitySchema.shape),
    merge: {},
  },
  registrations: {
    shardCount: 256,
    fields: Object.keys(registrationSchema.shape),
    nestedFields: { thoughtRecord: Object.keys(thoughtRecordSchema.shape) },
    defaults: {
      activities: [],
      situation: null,
      conflictOfId: null,
      thoughtRecord: null,
    },
    merge: {
      textFields: [
        "text",
        "situation",
        ...THOUGHT_RECORD_TEXT_FIELDS.map((name) => `thoughtRecord.${name}`),
      ],
      fieldGroups: [["occurredAt", "utcOffsetMinutes"]],
      emptyValues: { thoughtRecord: EMPTY_THOUGHT_RECORD },
      privateValues: { isPrivate: true },
      isValid: (record) => registrationSchema.safeParse(record).success,
      markCopy,
      markUndeleted,
    },
    isShared: isSharedRegistration,
    therapistRead: {
      getFieldValues: () => ({ isPrivate: false }),
      instantField: "occurredAt",
      getDate: getRegistrationDate,
      bulkFields: [
        "id",
        "clientId",
        "type",
        "mood",
        "feelings",
        "activities",
        "occurredAt",
        "utcOffsetMinutes",
        "updatedAt",
        "isPrivate",
        "conflictOfId",
      ],
      parseRecord: (record) => registrationSchema.safeParse(record).data,
    },
  },
  tasks: {
    shardCount: 64,
    fields: [
      "id",
      "ownerId",
      "assignedBy",
      "seriesId",
      "title",
      "dueDate",
      "dueTime",
      "repeat",
      "status",
      "completedAt",
      "steps",
      "isHidden",
      "updatedAt",
      ...Object.keys(TASK_DEFAULTS),
    ],
    defaults: TASK_DEFAULTS,
    nestedFields: { steps: ["id", "text", "done"] },
    // The rules check a series' other records against these fields.
    tombstoneFields: ["assignedBy", "seriesId"],
    restoredValues: { assignedBy: null, assignment: null },
    merge: TASK_MERGE_RULES,
    isShared: (task) => task.assignedBy !== null,
    therapistRead: { ...ASSIGNED_RECORD_READ, parseRecord: parseSharedTask },
  },
  taskOccurrences: {
    shardCount: 64,
    fields: OCCURRENCE_FIELDS,
    restoredValues: { assignedBy: null },
    merge: OCCURRENCE_MERGE_RULES,
    isShared: (occurrence) => occurrence.assignedBy !== null,
    therapistRead: {
      ...ASSIGNED_RECORD_READ,
      parseRecord: parseSharedOccurrence,
    },
  },
  bookmarks: {
    shardCount: 4,
    fields: ["id", "userId", "articleId", "savedAt"],
    merge: {},
  },
  safetyPlanItems: {
    // One shard, so that sharing or unsharing the whole plan is one atomic write.
    shardCount: 1,
    fields: [
      "id",
      "ownerId",
      "section",
      "text",
      "phone",
      "sharedWithTherapistId",
      "conflictOfId",
      "createdAt",
      "updatedAt",
    ],
    defaults: { conflictOfId: null },
    merge: {
      textFields: ["text", "phone"],
      privateValues: { sharedWithTherapistId: null },
      markCopy,
      markUndeleted,
    },
    isShared: (item) => item.sharedWithTherapistId !== null,
    therapistRead: {
      getFieldValues: (therapistId) => ({ sharedWithTherapistId: therapistId }),
    },
  },
  questionnaireResponses: {
    shardCount: 16,
    fields: Object.keys(responseSchema.shape),
    merge: { privateValues: { isPrivate: true } },
    isShared: (response) => !response.isPrivate,
    therapistRead: {
      getFieldValues: () => ({ isPrivate: false }),
      instantField: "answeredAt",
      getBaselineValues: ({ scaleId }) => ({ scaleId, hasTotalScore: true }),
      parseRecord: (record) => responseSchema.safeParse(record).data,
    },
  },
  goals: {
    shardCount: 1,
    fields: Object.keys(goalSchema.shape),
    nestedFields: { ratings: ["id", "rating"] },
    merge: {
      textFields: ["text"],
      privateValues: { isPrivate: true },
      markCopy,
      markUndeleted,
    },
    isShared: (goal) => !goal.isPrivate,
    therapistRead: {
      getFieldValues: () => ({ isPrivate: false }),
      instantField: "createdAt",
      parseRecord: (record) => goalSchema.safeParse(record).data,
    },
  },
  questionnaires: { shardCount: 4, isTopLevel: true },
  articles: { shardCount: 64, isTopLevel: true },
};
