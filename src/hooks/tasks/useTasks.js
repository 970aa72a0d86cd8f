import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { findSeries } from "#domain/tasks/taskSeries";
import { useCanSync } from "#hooks/app/useAppConfig";
import { useClientServices } from "#hooks/app/useClientServices";
import { useCollection } from "#hooks/collections/useCollection";
import { useConnections } from "#hooks/connections/useConnections";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useRequestReminderPermission } from "#hooks/reminders/useReminderPermission";

const NO_SERIES = [];

export function useTaskService() {
  return useClientServices().tasks;
}

/**
 * Returns the client's tasks as unsorted series, with the removed ones. `status`
 * is "loading", "ready", "error" or "offline". An empty list is "ready" only
 * after the first pull.
 */
export function useTaskSeriesList() {
  const service = useTaskService();
  const tasks = useCollection("tasks");
  const occurrences = useCollection("taskOccurrences");
  const loadState = combineLoadStates([tasks, occurrences]);
  const isLoaded = loadState.status === "ready";
  const data = isLoaded ? service.getSeriesList() : NO_SERIES;

  return {
    data,
    ...(isLoaded && data.length === 0 ? tasks.firstPull : loadState),
    isComplete: tasks.isComplete && occurrences.isComplete,
  };
}

export function useTaskSeries(taskId) {
  const { data: seriesList, status, retry } = useTaskSeriesList();
  return { data: findSeries(seriesList, taskId), status, retry };
}

/** Returns whether a change to a task stays on this device for now. */
export function useIsTaskSyncDelayed() {
  const { tasks, taskOccurrences } = useClientServices().collections;
  const hasSyncError = ({ syncError }) => Boolean(syncError);
  const hasTaskError = useStore(tasks.syncStore, hasSyncError);
  const hasOccurrenceError = useStore(taskOccurrences.syncStore, hasSyncError);
  return !useCanSync() || hasTaskError || hasOccurrenceError;
}

/**
 * Returns the mutation that saves an editor. Without `taskId`, or if that task
 * was removed meanwhile, it adds a task of the user's own.
 */
export function useSaveTask(taskId) {
  const service = useTaskService();
  const requestPermission = useRequestReminderPermission("task");

  function saveTask({ newTaskId, ...edits }) {
    const series = findSeries(service.getSeriesList(), taskId);
    return series && !series.task.isHidden
      ? service.editTask(taskId, edits)
      : service.addTask(newTaskId, edits.edited);
  }

  return useMutation({
    mutationFn: saveTask,
    onSuccess: (_result, { edited }) => {
      if (edited.dueDate) {
        requestPermission();
      }
    },
  });
}

/** Returns the `name` of the therapist who assigned `task`, and `isConnected`. */
export function useAssigner({ assignedBy }) {
  const connections = useConnections().data.filter(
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
