import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { documentIdSchema } from "../callables/schemas.js";
import { openSyncedCollection } from "../sync/openSyncedCollection.js";
import { requireClientTasks } from "./requireClientTasks.js";

const schema = z.object({
  clientId: documentIdSchema,
  taskId: documentIdSchema,
});

/** Deletes the open instances of a task's series. Completed ones stay. */
export const unassignTask = defineUserCallable(
  { role: "therapist", schema },
  async ({ user, input: { clientId, taskId } }) => {
    await getFirestore().runTransaction(async (transaction) => {
      const tasksRef = await requireClientTasks(transaction, user.id, clientId);
      const task = (await transaction.get(tasksRef.doc(taskId))).data();
      if (task?.assignedBy !== user.id) {
        throw createCallableError(
          "not-found",
          `Therapist ${user.id} assigned no task ${taskId}`,
        );
      }
      const { assignedBy, seriesId } = task;
      const openInstances = await transaction.get(
        tasksRef
          .where("assignedBy", "==", assignedBy)
          .where("seriesId", "==", seriesId)
          .where("status", "==", "open"),
      );
      const { writeTombstone } = await openSyncedCollection(
        transaction,
        tasksRef,
      );
      for (const instance of openInstances.docs) {
        writeTombstone(instance, { assignedBy, seriesId });
      }
    });
    return {};
  },
);
