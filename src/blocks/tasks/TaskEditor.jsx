import { useStore } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LadderNotice } from "#blocks/attempts/LadderNotice";
import { FormTextField } from "#blocks/forms/FormTextField";
import { RestoredDraftNotice } from "#blocks/forms/RestoredDraftNotice";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { QuestionnaireField } from "#blocks/questionnaires/QuestionnaireField";
import { ArticleField } from "#blocks/tasks/ArticleField";
import { StepFields } from "#blocks/tasks/StepFields";
import { TaskKindField } from "#blocks/tasks/TaskKindField";
import { TaskScheduleFields } from "#blocks/tasks/TaskScheduleFields";
import { WrappingTextField } from "#blocks/tasks/WrappingTextField";
import { FieldError } from "#components/inputs/FieldError";
import { getTaskKind } from "#domain/tasks/taskKinds";
import { useDragController } from "#hooks/tasks/useRowDrag";

const RESOURCE_FIELDS_BY_KIND = {
  article: ArticleField,
  questionnaire: QuestionnaireField,
};

/**
 * The screen of a client's or a therapist's task editor. `taskForm` comes from
 * useTaskForm. `header` precedes the fields, and `children` follow them.
 * `isAssignmentLocked` leaves the kind and the instructions to the therapist.
 */
export function TaskEditor({
  title,
  taskForm,
  submitLabel,
  isAssignmentLocked = false,
  header,
  children,
}) {
  const { t } = useTranslation("tasks");
  const { form, mutation, isDraftRestored, discardDraft } = taskForm;
  const dragController = useDragController();
  const kind = useStore(form.store, ({ values }) => values.kind);
  const { hasRungs } = getTaskKind({ kind });
  const ResourceField = RESOURCE_FIELDS_BY_KIND[kind];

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
      {header}
      <FormTextField
        form={form}
        name="title"
        Input={WrappingTextField}
        label={t("editor.title")}
        placeholder={t("editor.titlePlaceholder")}
        autoFocus={form.getFieldValue("title") === ""}
        returnKeyType="done"
      />
      {!isAssignmentLocked && (
        <>
          <TaskKindField form={form} />
          {ResourceField && <ResourceField form={form} />}
          {hasRungs && <LadderNotice />}
          <FormTextField
            form={form}
            name="instructions"
            label={t("editor.instructions")}
            multiline
            style={styles.instructions}
          />
        </>
      )}
      <TaskScheduleFields form={form} />
      <StepFields
        form={form}
        dragController={dragController}
        wording={hasRungs ? "rungs" : "steps"}
      />
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  instructions: { minHeight: 72 },
});
