/** @typedef {string} Instant ISO 8601 in UTC, as `Date#toISOString` gives it. */

/**
 * What a local collection adds to each of its records.
 *
 * @typedef {object} SyncMetadata
 * @property {number} revision The server revision that it is based on, or 0.
 * @property {"local"|"synced"|"failed"} syncState
 * @property {boolean} isDeleted True for a tombstone.
 */

/**
 * @typedef {object} Registration
 * @property {string} id
 * @property {string} clientId
 * @property {"thought"|"feeling"|"interaction"|"behaviour"} type
 * @property {number} mood An integer from 1 to 10.
 * @property {string[]} feelings
 * @property {string[]} activities Starter keys, or ids of the user's own.
 * @property {string} text
 * @property {string|null} situation
 * @property {Instant} occurredAt
 * @property {number} utcOffsetMinutes The offset at which it was recorded.
 * @property {boolean} isPrivate
 * @property {ThoughtRecord|null} thoughtRecord
 */

/**
 * @typedef {object} ThoughtRecord
 * @property {string} evidenceFor
 * @property {string} evidenceAgainst
 * @property {string} balancedThought
 * @property {number|null} moodAfter
 */

/**
 * A routine is always open and unticked: its Occurrences hold its progress.
 *
 * @typedef {object} Task
 * @property {string} id
 * @property {string} ownerId
 * @property {string|null} assignedBy A therapist's id.
 * @property {object|null} assignment The values that the therapist wrote.
 * @property {string} seriesId Its `id`, or that of its first format 1 instance.
 * @property {string} title
 * @property {string} kind A key of TASK_KINDS.
 * @property {string} instructions
 * @property {string|null} resourceId What its kind opens, such as an article.
 * @property {string|null} dueDate "YYYY-MM-DD" on the owner's clock.
 * @property {string|null} dueTime "HH:mm" on the owner's clock.
 * @property {"none"|"daily"|"weekly"|"biweekly"} repeat
 * @property {number[]} weekdays Those of a daily routine.
 * @property {string|null} endDate A routine's last date.
 * @property {object[]} pastSchedules Oldest first, each with `replacedOn`.
 * @property {"open"|"done"} status
 * @property {Instant|null} completedAt
 * @property {{ id: string, text: string, done: boolean }[]} steps
 * @property {boolean} isHidden True once it was removed or withdrawn.
 * @property {"client"|"therapist"|null} removedBy
 * @property {Instant|null} removedAt
 * @property {Instant} updatedAt
 */

/**
 * @typedef {object} SafetyPlanItem
 * @property {string} id
 * @property {string} ownerId
 * @property {string} section
 * @property {string} text
 * @property {string|null} phone
 * @property {string|null} sharedWithTherapistId
 * @property {Instant} createdAt
 * @property {Instant} updatedAt
 */

/**
 * A pending connection is an open invite, and has no client yet.
 *
 * @typedef {object} Connection
 * @property {string} id
 * @property {"pending"|"active"|"ended"} status
 * @property {string} therapistId
 * @property {string} therapistName
 * @property {string|null} clientId
 * @property {string|null} clientName
 * @property {Instant|null} connectedAt
 * @property {Instant|null} endedAt
 * @property {Instant|null} lastMessageAt
 * @property {Object<string, number>} unreadCounts By user id.
 * @property {{ phone: string, country: string|null }|null} [clientPhone]
 * @property {import("#domain/caseload/summary").ConnectionSummary} [summary]
 */

/**
 * @typedef {object} Message
 * @property {string} id
 * @property {string} connectionId
 * @property {string} senderId
 * @property {string|null} body
 * @property {string|null} attachmentId
 * @property {Instant} sentAt The device's time until the server has it.
 */

/**
 * @typedef {object} Session
 * @property {string} id
 * @property {string} connectionId
 * @property {string} clientId
 * @property {string} therapistId
 * @property {string|null} activeTherapistId Null once the connection has ended.
 * @property {"scheduled"|"live"|"ended"} status
 * @property {Instant} scheduledAt
 * @property {Instant|null} startedAt
 * @property {Instant|null} endedAt
 * @property {Instant} [cancelledAt] With it, `status` is "ended" and `endedAt` null.
 * @property {string|null} agenda
 * @property {string|null} videoUrl
 */

export {};
