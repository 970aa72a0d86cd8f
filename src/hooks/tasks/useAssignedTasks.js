import { useMutation } from "@tanstack/react-query";

import { useUserServices } from "#hooks/app/useUserServices";
import { useIsConnectedTo } from "#hooks/connections/useConnections";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createAssignedTasksQuery } from "#services/tasks/assignedTasksQuery";

const NO_TASKS = [];

/**
 * Returns every instance of the tasks that this therapist assigned to
 * `clientId`, unsorted, and none once their connection has ended.
 */
export function useAssignedTasks(clientId) {
  const services = useUserServices();
  const isConnected = useIsConnectedTo(clientId);
  const { data, status, retry } = useLiveQuery(
    isConnected ? createAssignedTasksQuery(services, clientId) : null,
  );
  return { tasks: data ?? NO_TASKS, status, retry };
}

export function useAssignTask(clientId) {
  const { callFunction } = useUserServices();
  return useMutation({
    mutationFn: ({ newTaskId, edited }) =>
      callFunction("assignTask", {
        clientId,
        task: { ...edited, id: newTaskId },
      }),
  });
}

export function useUnassignTask({ id, ownerId }) {
  const { callFunction } = useUserServices();
  return useMutation({
    mutationFn: () =>
      callFunction("unassignTask", { clientId: ownerId, taskId: id }),
  });
}
