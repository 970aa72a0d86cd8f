import { useField } from "@tanstack/react-form";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, View } from "react-native";

import { StepField } from "#blocks/tasks/StepField";
import { Button } from "#components/buttons/Button";
import { Field } from "#components/inputs/Field";
import { createId } from "#domain/ids";
import { MAX_STEP_COUNT } from "#domain/task";

/** The editable, reorderable steps of `form`. A keystroke renders only its input. */
export function StepFields({ form, dragController }) {
  const { t } = useTranslation("tasks");
  const field = useField({ form, name: "steps", mode: "array" });
  const [addedStepId, setAddedStepId] = useState(null);
  const stepIds = field.state.value.map((step) => step.id);
  const isFull = stepIds.length >= MAX_STEP_COUNT;

  function insertStep(index) {
    const id = createId();
    setAddedStepId(id);
    field.insertValue(index, { id, text: "" });
  }

  function handleReturnKey(index) {
    if (isFull || form.getFieldValue(`steps[${index}].text`).trim() === "") {
      Keyboard.dismiss();
    } else {
      insertStep(index + 1);
    }
  }

  function handleMove(fromIndex, toIndex) {
    field.moveValue(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t("editor.moved", { number: toIndex + 1, stepCount: stepIds.length }),
    );
  }

  return (
    <Field
      label={t("editor.steps")}
      hint={
        isFull
          ? t("editor.stepLimit", { limit: MAX_STEP_COUNT })
          : t("editor.stepsHint")
      }
    >
      <View>
        {stepIds.map((id, index) => (
          <StepField
            key={id}
            form={form}
            dragController={dragController}
            stepIds={stepIds}
            index={index}
            onMove={handleMove}
            onRemove={() => field.removeValue(index)}
            autoFocus={id === addedStepId}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => handleReturnKey(index)}
          />
        ))}
        <Button
          label={t("editor.addStep")}
          icon={Plus}
          variant="secondary"
          isDisabled={isFull}
          onPress={() => insertStep(stepIds.length)}
        />
      </View>
    </Field>
  );
}
