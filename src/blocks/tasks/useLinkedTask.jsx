import { useRoute } from "@react-navigation/native";

import { useTaskActions } from "#blocks/tasks/useTaskActions";

/**
 * For a screen on which a task is done. If a task's page opened it, with the
 * route parameter `linkedTask`, this returns the function that ticks that task.
 */
export function useLinkedTask() {
  const linkedTask = useRoute().params?.linkedTask;
  const actions = useTaskActions();
  return linkedTask ? () => actions.setTaskDone(linkedTask, true) : null;
}
