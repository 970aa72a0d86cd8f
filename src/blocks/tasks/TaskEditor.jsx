import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { RestoredDraftNotice } from "#blocks/forms/RestoredDraftNotice";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { StepFields } from "#blocks/tasks/StepFields";
import { TaskScheduleFields } from "#blocks/tasks/TaskScheduleFields";
import { FieldError } from "#components/inputs/FieldError";
import { useDragController } from "#hooks/tasks/useRowDrag";

/**
 * The screen of a client's or a therapist's task editor. `taskForm` comes from
 * useTaskForm. `notice` precedes the fields, and `children` follow them.
 */
export function TaskEditor({ title, taskForm, submitLabel, notice, children }) {
  const { t } = useTranslation("tasks");
  const { form, mutation, isDraftRestored, discardDraft } = taskForm;
  const dragController = useDragController();

  const footer = (
    <>
      <form.Subscribe selector={(state) => state.isValid}>
        {(isValid) => !isValid && <FieldError message={t("errors.invalid")} />}
      </form.Subscribe>
      <SubmitButton
        form={form}
        mutation={mutation}
        label={submitLabel}
        isBusy={mutation.isPending || mutation.isSuccess}
      />
    </>
  );

  return (
    <ScreenLayout
      title={title}
      footer={footer}
      scrollRef={dragController.setScrollView}
      onScroll={({ nativeEvent }) =>
        dragController.setScrollOffset(nativeEvent.contentOffset.y)
      }
    >
      {isDraftRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      {notice}
      <FormTextField
        form={form}
        name="title"
        label={t("editor.title")}
        placeholder={t("editor.titlePlaceholder")}
        autoFocus={form.getFieldValue("title") === ""}
        returnKeyType="done"
      />
      <TaskScheduleFields form={form} />
      <StepFields form={form} dragController={dragController} />
      {children}
    </ScreenLayout>
  );
}
