import { GoalEditor } from "#blocks/goals/GoalEditor";
import { useClientServices } from "#hooks/app/useClientServices";
import { useRecord } from "#hooks/collections/useRecord";

/** Edits the loaded goal `route.params.goalId`, or a new goal without one. */
export function GoalScreen({ route }) {
  const goalId = route.params?.goalId;
  const { collections } = useClientServices();
  const { data: goal } = useRecord(collections.goals, goalId);

  return <GoalEditor key={goalId} initialGoal={goal} />;
}
