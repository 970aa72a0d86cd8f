/**
 * What the screens of both roles use.
 *
 * @typedef {object} UserServices
 * @property {string} userId
 * @property {"client"|"therapist"} role
 * @property {object} firestore
 * @property {object} connectivity Online only while Auth has this user.
 * @property {object} clock
 * @property {object} timeouts
 * @property {(operationName: string, error: unknown) => void} reportError
 * @property {(name: string, input?: object) => Promise<object>} callFunction
 * @property {object} settings
 * @property {object} drafts
 * @property {object} damageReport
 * @property {object} queryClient
 * @property {object} liveQueries
 * @property {object} profile
 * @property {object} restriction
 * @property {object} appLock
 * @property {object} connectionFiles
 * @property {object} outbox
 * @property {(connectionId: string) => object} getMediaStore
 * @property {object} noteSync
 * @property {object} reminders
 * @property {object} queues The queue list, without its lifecycle.
 * @property {object} collections A therapist has articles, bookmarks and questionnaires.
 * @property {object} sync
 */

/**
 * @typedef {UserServices & { tasks: object }} ClientServices
 */

/**
 * What a feature's factory returns. Only `services` reaches the screens.
 *
 * @typedef {object} Feature
 * @property {object} [services]
 * @property {import("#services/queues/createQueue").Queue[]} [queues]
 * @property {() => Promise<void>} [load] Reads what the first screen needs.
 * @property {() => void} [start]
 * @property {() => Promise<void>|void} [stop]
 * @property {() => Promise<string[]>} [removeSyncedData] Resolves with the
 *   storage keys that a sign-out keeps.
 * @property {() => Promise<void>} [removeSystemData] Removes what the operating
 *   system holds, such as notifications.
 */

export {};
