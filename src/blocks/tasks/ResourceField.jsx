import { useField } from "@tanstack/react-form";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PickerField } from "#components/inputs/PickerField";
import { BottomSheet } from "#components/sheets/BottomSheet";

/**
 * Picks the `resourceId` of a task's `form` among `resources`, each `{ id, title }`,
 * in a sheet that shows `children({ value, onChange })`. The resource's title
 * becomes the task's, unless the user has typed another.
 */
export function ResourceField({
  form,
  label,
  sheetTitle,
  resources,
  children,
}) {
  const { t } = useTranslation("tasks");
  const { state, handleChange } = useField({ form, name: "resourceId" });
  const [isOpen, setIsOpen] = useState(false);
  const findTitle = (resourceId) =>
    resources.find(({ id }) => id === resourceId)?.title;
  const [issue] = state.meta.errors;

  function handleSelect(resourceId) {
    if (["", findTitle(state.value)].includes(form.getFieldValue("title"))) {
      form.setFieldValue("title", findTitle(resourceId));
    }
    handleChange(resourceId);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        placeholder={sheetTitle}
        valueText={findTitle(state.value)}
        error={issue && t(issue.message)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={sheetTitle}
        onClose={() => setIsOpen(false)}
      >
        {children({ value: state.value, onChange: handleSelect })}
      </BottomSheet>
    </>
  );
}
