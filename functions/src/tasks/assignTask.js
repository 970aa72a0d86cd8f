import { randomUUID } from "node:crypto";

import { omit } from "es-toolkit/object";
import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { documentIdSchema } from "../callables/schemas.js";
import { getNoticeRef, writeNotice } from "../notices/notices.js";
import { openSyncedCollection } from "../sync/openSyncedCollection.js";
import { assignedTaskSchema } from "./assignedTaskSchema.js";
import { requireClientTasks } from "./requireClientTasks.js";

const schema = z.object({
  clientId: documentIdSchema,
  task: assignedTaskSchema,
});

/** Idempotent for one `task.id`: a retry keeps the client's progress. */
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
        pastSchedules: [],
        assignment: omit(task, ["id"]),
        removedBy: null,
        removedAt: null,
        updatedAt: new Date().toISOString(),
      });
      writeNotice(
        transaction,
        getNoticeRef(getFirestore(), clientId, "task", taskId),
        { kind: "taskAssigned", taskId },
      );
    });
    return { taskId };
  },
);
