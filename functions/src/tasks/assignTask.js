import { randomUUID } from "node:crypto";

import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { documentIdSchema } from "../callables/schemas.js";
import { openSyncedCollection } from "../sync/openSyncedCollection.js";
import { assignedTaskSchema } from "./assignedTaskSchema.js";
import { requireClientTasks } from "./requireClientTasks.js";

const schema = z.object({
  clientId: documentIdSchema,
  task: assignedTaskSchema,
});

/** A repeat with the same `task.id` succeeds, and keeps the client's progress. */
export const assignTask = defineUserCallable(
  { role: "therapist", schema },
  async ({ user, input: { clientId, task } }) => {
    const taskId = task.id ?? randomUUID();

    await getFirestore().runTransaction(async (transaction) => {
      const tasksRef = await requireClientTasks(transaction, user.id, clientId);
      const storedTask = await transaction.get(tasksRef.doc(taskId));
      if (storedTask.get("assignedBy") === user.id) {
        return;
      }
      if (storedTask.exists) {
        throw createCallableError(
          "invalid-input",
          `task.id ${taskId} is in use`,
        );
      }
      const { writeRecord } = await openSyncedCollection(transaction, tasksRef);
      writeRecord(storedTask, {
        ...task,
        ownerId: clientId,
        assignedBy: user.id,
        seriesId: taskId,
        status: "open",
        completedAt: null,
        steps: task.steps.map((step) => ({ ...step, done: false })),
        isHidden: false,
        updatedAt: new Date().toISOString(),
      });
    });
    return { taskId };
  },
);
