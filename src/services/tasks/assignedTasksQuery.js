import { collection, query, where } from "firebase/firestore";

import { removeMalformedSteps } from "#domain/task";
import { subscribeToQuery } from "#services/firebase/snapshots";

function selectVisibleTasks(documents) {
  return documents
    .filter((document) => !document.isDeleted && !document.isHidden)
    .map(removeMalformedSteps);
}

/** Returns the live query of the tasks that `userId` assigned to `clientId`. */
export function createAssignedTasksQuery({ firestore, userId }, clientId) {
  return {
    queryKey: ["assignedTasks", clientId],
    subscribe: (onValue, onError) =>
      subscribeToQuery(
        query(
          collection(firestore, "users", clientId, "tasks"),
          where("assignedBy", "==", userId),
        ),
        (documents) => onValue(selectVisibleTasks(documents)),
        onError,
      ),
  };
}
