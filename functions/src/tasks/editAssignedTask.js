import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { documentIdSchema } from "../callables/schemas.js";
import { openSyncedCollection } from "../sync/openSyncedCollection.js";
import { applyTherapistEdit } from "./applyTherapistEdit.js";
import {
  MAX_STEP_COUNT,
  taskFieldsSchema,
  taskValuesSchema,
} from "./assignedTaskSchema.js";
import { requireAssignedTask } from "./requireClientTasks.js";

const schema = z.object({
  clientId: documentIdSchema,
  taskId: documentIdSchema,
  base: taskFieldsSchema,
  edited: taskValuesSchema,
  today: z.iso.date(),
});

function assertEditable({ id, isDeleted, removedBy, status, repeat }) {
  const isPastInstance = status === "done" && repeat !== "none";
  if (isDeleted || removedBy || isPastInstance) {
    throw createCallableError("not-found", `Task ${id} is no longer current`);
  }
}

/** Idempotent: a retry finds its own changes, and keeps them. */
export const editAssignedTask = defineUserCallable(
  { role: "therapist", schema },
  async ({ user, input }) => {
    await getFirestore().runTransaction(async (transaction) => {
      const snapshot = await requireAssignedTask(transaction, user.id, input);
      assertEditable(snapshot.data());
      const now = new Date().toISOString();
      const task = applyTherapistEdit(snapshot.data(), input, now);
      if (task.steps.length > MAX_STEP_COUNT) {
        throw createCallableError(
          "too-many-steps",
          `steps.length ${task.steps.length} exceeds MAX_STEP_COUNT ${MAX_STEP_COUNT}`,
        );
      }
      const { writeRecord } = await openSyncedCollection(
        transaction,
        snapshot.ref.parent,
      );
      writeRecord(snapshot, task);
    });
    return {};
  },
);
