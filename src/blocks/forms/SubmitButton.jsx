import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Button } from "#components/buttons/Button";

/** Submits `form`, and shows the progress and the error of its `mutation`. */
export function SubmitButton({ form, mutation, ...buttonProps }) {
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        isBusy={mutation.isPending}
        onPress={() => form.handleSubmit()}
        {...buttonProps}
      />
    </>
  );
}
