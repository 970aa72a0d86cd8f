import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

/** A ConfirmSheet that runs `mutation`, and shows its progress and its error. */
export function MutationSheet({ mutation, onClose, ...sheetProps }) {
  const errorMessage = useErrorMessage(mutation.error);

  function handleClose() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isBusy={mutation.isPending}
      error={errorMessage}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={handleClose}
      {...sheetProps}
    />
  );
}
