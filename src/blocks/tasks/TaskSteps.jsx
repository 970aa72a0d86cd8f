import { StepDisclosure } from "#blocks/tasks/StepDisclosure";
import { Checkbox } from "#components/inputs/Checkbox";

/** The tickable steps of a TaskItem. `actions` comes from useTaskActions. */
export function TaskSteps({ item, actions, isInitiallyExpanded }) {
  return (
    <StepDisclosure
      task={item}
      isInitiallyExpanded={isInitiallyExpanded}
      renderStep={(step) => (
        <Checkbox
          key={step.id}
          label={step.text}
          isChecked={step.done}
          onChange={(isDone) => actions.setStepDone(item, step.id, isDone)}
        />
      )}
    />
  );
}
