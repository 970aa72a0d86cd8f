import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { documentIdSchema } from "../callables/schemas.js";
import { getNoticeRef } from "../notices/notices.js";
import { openSyncedCollection } from "../sync/openSyncedCollection.js";
import { requireAssignedTask } from "./requireClientTasks.js";

// Only a format 1 series can have more than one.
const MAX_OPEN_INSTANCE_COUNT = 100;

const schema = z.object({
  clientId: documentIdSchema,
  taskId: documentIdSchema,
});

/**
 * Ends a task, and keeps its history. It writes no tombstone, which an offline
 * edit would overwrite. Idempotent.
 */
export const unassignTask = defineUserCallable(
  { role: "therapist", schema },
  async ({ user, input: { clientId, taskId } }) => {
    await getFirestore().runTransaction(async (transaction) => {
      const task = await requireAssignedTask(transaction, user.id, {
        clientId,
        taskId,
      });
      const tasksRef = task.ref.parent;
      const { assignedBy, seriesId } = task.data();
      const openInstances = await transaction.get(
        tasksRef
          .where("assignedBy", "==", assignedBy)
          .where("seriesId", "==", seriesId)
          .where("status", "==", "open")
          .limit(MAX_OPEN_INSTANCE_COUNT),
      );
      const { writeRecord } = await openSyncedCollection(transaction, tasksRef);
      const now = new Date().toISOString();
      for (const instance of openInstances.docs) {
        if (!instance.get("removedBy")) {
          writeRecord(instance, {
            ...instance.data(),
            isHidden: true,
            removedBy: "therapist",
            removedAt: now,
            updatedAt: now,
          });
        }
      }
      transaction.delete(
        getNoticeRef(getFirestore(), clientId, "task", seriesId),
      );
    });
    return {};
  },
);
