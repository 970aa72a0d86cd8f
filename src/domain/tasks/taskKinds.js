import { ROUTES } from "#constants/routes";

/**
 * @typedef {object} TaskKind
 * @property {string} coverCategory The ArticleCover on the task's page.
 * @property {1|-1} [ratingDirection] Set for a kind with a prediction: 1 if a
 *   higher rating is better, and -1 if a lower one is.
 * @property {boolean} [hasRungs] Each attempt picks one step. None is ticked.
 * @property {boolean} [hasTexts] An attempt has a `prediction` and an `outcome`.
 * @property {boolean} [hasResource] The task requires a `resourceId`.
 * @property {string[]} [repeatOptions] If it allows only some REPEAT_OPTIONS.
 * @property {boolean} [requiresRoute] Its checkbox opens the screen of `getRoute`.
 * @property {(task: object) => { name: string, params?: object }} [getRoute]
 *   The screen on which the task is done. It calls useLinkedTask.
 */

/** @type {Object<string, TaskKind>} */
export const TASK_KINDS = {
  todo: { coverCategory: "habits" },
  activity: { coverCategory: "low-mood", ratingDirection: 1 },
  fearLadder: { coverCategory: "anxiety", ratingDirection: -1, hasRungs: true },
  experiment: {
    coverCategory: "thinking-patterns",
    ratingDirection: -1,
    hasTexts: true,
  },
  thoughtRecord: {
    coverCategory: "stress",
    getRoute: () => ({
      name: ROUTES.REGISTRATION_EDITOR,
      params: { initialFields: { type: "thought" } },
    }),
  },
  article: {
    coverCategory: "relationships",
    hasResource: true,
    getRoute: ({ resourceId }) => ({
      name: ROUTES.ARTICLE,
      params: { articleId: resourceId },
    }),
  },
  questionnaire: {
    coverCategory: "sleep",
    hasResource: true,
    repeatOptions: ["none", "weekly", "biweekly"],
    requiresRoute: true,
    getRoute: ({ resourceId }) => ({
      name: ROUTES.QUESTIONNAIRE,
      params: { questionnaireId: resourceId },
    }),
  },
  safetyPlan: {
    coverCategory: "getting-help",
    getRoute: () => ({ name: ROUTES.SAFETY_PLAN }),
  },
};

export const TASK_KIND_NAMES = Object.keys(TASK_KINDS);

/** A `kind` that only a newer app knows is shown as a to-do. */
export function getKindName({ kind }) {
  return TASK_KIND_NAMES.includes(kind) ? kind : "todo";
}

export function getTaskKind(task) {
  return TASK_KINDS[getKindName(task)];
}

/** Returns the route on which the TaskItem `item` is done, or undefined. */
export function getLinkedRoute(item) {
  const route = getTaskKind(item).getRoute?.(item);
  const linkedTask = { id: item.id, date: item.date };
  return route && { ...route, params: { ...route.params, linkedTask } };
}

export function hasTickableSteps(task) {
  return task.steps.length > 0 && !getTaskKind(task).hasRungs;
}
