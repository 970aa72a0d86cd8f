import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useRecord } from "#hooks/collections/useRecord";
import { useRecords } from "#hooks/collections/useRecords";
import { useConnections } from "#hooks/connections/useConnections";
import { useRequestReminderPermission } from "#hooks/reminders/useReminderPermission";

function getFirstPullStatus({ isOnline, syncError }) {
  if (!isOnline) {
    return "offline";
  }
  return syncError ? "error" : "loading";
}

/**
 * Returns the client's tasks, unsorted and with the hidden ones. `status` is
 * "loading", "ready", "error" or "offline". An empty list is "ready" only after
 * the first pull.
 */
export function useTasks() {
  const { collections, sync } = useUserServices();
  const { records, status, reload } = useRecords(collections.tasks);
  const { hasCompletedFirstPull, syncError } = useStore(
    collections.tasks.syncStore,
  );
  const isOnline = useIsOnline();
  const needsFirstPull =
    status === "ready" && records.length === 0 && !hasCompletedFirstPull;

  return {
    tasks: records,
    status: needsFirstPull
      ? getFirstPullStatus({ isOnline, syncError })
      : status,
    retry: needsFirstPull ? sync.syncNow : reload,
  };
}

export function useTask(taskId) {
  const { collections } = useUserServices();
  const { record, status, reload } = useRecord(collections.tasks, taskId);
  return { task: record?.isHidden ? null : record, status, retry: reload };
}

export function useTaskService() {
  return useUserServices().tasks;
}

/**
 * Returns the mutation that saves an editor. Without `taskId`, or if that task
 * was deleted meanwhile, it adds a task of the user's own.
 */
export function useSaveTask(taskId) {
  const service = useTaskService();
  const { task } = useTask(taskId);
  const requestPermission = useRequestReminderPermission("task");
  return useMutation({
    mutationFn: ({ newTaskId, ...edits }) =>
      task
        ? service.editTask(taskId, edits)
        : service.addTask(newTaskId, edits.edited),
    onSuccess: (_result, { edited }) => {
      if (edited.dueDate) {
        requestPermission();
      }
    },
  });
}

/** Returns the `name` of the therapist who assigned `task`, and `isConnected`. */
export function useAssigner({ assignedBy }) {
  const connections = useConnections().connections.filter(
    (connection) => connection.therapistId === assignedBy,
  );
  const connection =
    connections.find(({ status }) => status === "active") ?? connections[0];
  return {
    name: connection?.therapistName ?? null,
    // Until the connections have loaded, the task must be presumed shared.
    isConnected: connection?.status !== "ended",
  };
}
