import { ROUTES } from "#constants/routes";

function getNewTaskRoute(initialValues) {
  return { name: ROUTES.TASK_EDITOR, params: { initialValues } };
}

const ROUTE_FACTORIES = {
  "thought-record": () => ({
    name: ROUTES.REGISTRATION_EDITOR,
    params: { initialFields: { type: "thought" }, opensThoughtRecord: true },
  }),
  "fear-ladder": () => getNewTaskRoute({ kind: "fearLadder" }),
  experiment: () => getNewTaskRoute({ kind: "experiment" }),
  activity: () => getNewTaskRoute({ kind: "activity" }),
  routine: (today) =>
    getNewTaskRoute({ kind: "todo", repeat: "daily", dueDate: today }),
  "weekly-routine": (today) =>
    getNewTaskRoute({ kind: "todo", repeat: "weekly", dueDate: today }),
  breathing: () => ({ name: ROUTES.BREATHING }),
  grounding: () => ({ name: ROUTES.GROUNDING }),
  "safety-plan": () => ({ name: ROUTES.SAFETY_PLAN }),
};

export const ARTICLE_EXERCISES = Object.keys(ROUTE_FACTORIES);

/**
 * Returns the `{ name, params }` of the screen that starts `exercise`, or null
 * if `exercise` is undefined or known only to a newer app.
 */
export function getExerciseRoute(exercise, today) {
  return ROUTE_FACTORIES[exercise]?.(today) ?? null;
}
