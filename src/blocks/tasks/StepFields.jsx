import { useField, useStore } from "@tanstack/react-form";
import { isEqual } from "es-toolkit";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, View } from "react-native";

import { StepField } from "#blocks/tasks/StepField";
import { Button } from "#components/buttons/Button";
import { Field } from "#components/inputs/Field";
import { createId } from "#domain/common/ids";
import { MAX_STEP_COUNT } from "#domain/tasks/task";

/**
 * The editable, reorderable steps of `form`. A keystroke renders only its input.
 * `wording` is "steps" or "rungs".
 */
export function StepFields({ form, dragController, wording }) {
  const { t } = useTranslation("tasks");
  const field = useField({ form, name: "steps", mode: "array" });
  const [addedStepId, setAddedStepId] = useState(null);
  const stepIds = useStore(
    form.store,
    ({ values }) => values.steps.map((step) => step.id),
    isEqual,
  );
  const errorKey = useStore(
    form.store,
    ({ fieldMeta }) => fieldMeta.steps?.errors[0]?.message,
  );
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
      label={t(`editor.${wording}.label`)}
      error={errorKey && t(errorKey)}
      hint={
        isFull
          ? t("editor.stepLimit", { limit: MAX_STEP_COUNT })
          : t(`editor.${wording}.hint`)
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
            wording={wording}
            onMove={handleMove}
            onRemove={() => field.removeValue(index)}
            autoFocus={id === addedStepId}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => handleReturnKey(index)}
          />
        ))}
        <Button
          label={t(`editor.${wording}.add`)}
          icon={Plus}
          variant="secondary"
          isDisabled={isFull}
          onPress={() => insertStep(stepIds.length)}
        />
      </View>
    </Field>
  );
}
