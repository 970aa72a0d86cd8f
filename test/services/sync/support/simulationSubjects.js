import { xor } from "es-toolkit";

import { createId } from "#domain/common/ids";

import { buildRegistration, buildTask } from "./records.js";

const STEP_IDS = ["first", "second", "third"];

function createFieldEdit(name, getNextValue) {
  return {
    getChanges: (record) => ({ [name]: getNextValue(record[name]) }),
    getValue: (record) => record[name],
  };
}

function createTickEdit(stepId) {
  return {
    getChanges: ({ steps }) => ({
      steps: steps.map((step) =>
        step.id === stepId ? { ...step, done: !step.done } : step,
      ),
    }),
    getValue: ({ steps }) => steps.find(({ id }) => id === stepId).done,
  };
}

function buildTaskWithSteps(client) {
  const id = createId();
  const steps = STEP_IDS.map((stepId) => ({
    id: stepId,
    text: stepId,
    done: false,
  }));
  return buildTask(client, { id, seriesId: id, steps });
}

/** The collections that a simulation edits. `fieldEdits` has one for each device. */
export const SUBJECTS = {
  registrations: {
    textField: "text",
    buildRecord: buildRegistration,
    privateValues: { isPrivate: true },
    fieldEdits: [
      createFieldEdit("mood", (mood) => (mood % 10) + 1),
      createFieldEdit("feelings", (feelings) => xor(feelings, ["proud"])),
      createFieldEdit("type", (type) =>
        type === "thought" ? "feeling" : "thought",
      ),
    ],
  },
  tasks: {
    textField: "title",
    buildRecord: buildTaskWithSteps,
    fieldEdits: STEP_IDS.map(createTickEdit),
  },
};
