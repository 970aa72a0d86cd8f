import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Button } from "#components/buttons/Button";
import { useTapGuard } from "#components/buttons/TapGuard";

/** Submits `form`, and shows the progress and the error of its `mutation`. */
export function SubmitButton({ form, mutation, ...buttonProps }) {
  const { blockTaps } = useTapGuard();

  // Validation is asynchronous, so a second tap can precede `isPending`.
  function handlePress() {
    blockTaps();
    form.handleSubmit();
  }

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        isBusy={mutation.isPending}
        onPress={handlePress}
        {...buttonProps}
      />
    </>
  );
}
