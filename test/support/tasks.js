import { randomUUID } from "node:crypto";

import { createTask, EMPTY_TASK_VALUES } from "#domain/task";

/** Returns steps whose id is their text. Those in `doneTexts` are ticked. */
export function buildSteps(texts, doneTexts = []) {
  return texts.map((text) => ({
    id: text,
    text,
    done: doneTexts.includes(text),
  }));
}

export function buildTask({ id = randomUUID(), ...overrides } = {}) {
  const task = createTask(
    { ...EMPTY_TASK_VALUES, title: "Take a walk" },
    { id, ownerId: "client", now: new Date().toISOString() },
  );
  return { ...task, ...overrides };
}
