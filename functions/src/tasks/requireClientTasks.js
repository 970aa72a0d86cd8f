import { createCallableError } from "../callables/errors.js";
import { requireConnectedClient } from "../connections/requireConnectedClient.js";

/** Returns the client's tasks collection, only to their active therapist. */
export async function requireClientTasks(transaction, therapistId, clientId) {
  const clientRef = await requireConnectedClient(
    transaction,
    therapistId,
    clientId,
  );
  return clientRef.collection("tasks");
}

/** Returns the snapshot of a task or tombstone that this therapist assigned. */
export async function requireAssignedTask(
  transaction,
  therapistId,
  { clientId, taskId },
) {
  const tasksRef = await requireClientTasks(transaction, therapistId, clientId);
  const task = await transaction.get(tasksRef.doc(taskId));
  if (task.get("assignedBy") !== therapistId) {
    throw createCallableError(
      "not-found",
      `Therapist ${therapistId} assigned no task ${taskId}`,
    );
  }
  return task;
}
