import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { getErrorReason } from "#domain/errors";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

/**
 * A ConfirmSheet that runs `mutation`, shows its progress and its error, and
 * closes when it succeeds. `messagesByReason` overrides an error's message.
 */
export function MutationSheet({
  mutation,
  messagesByReason = {},
  onClose,
  ...sheetProps
}) {
  const errorMessage = useErrorMessage(mutation.error);
  const errorReason = mutation.error && getErrorReason(mutation.error);

  function handleClose() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isBusy={mutation.isPending}
      error={messagesByReason[errorReason] ?? errorMessage}
      onConfirm={() =>
        mutation.mutate(undefined, { onSuccess: () => onClose() })
      }
      onClose={handleClose}
      {...sheetProps}
    />
  );
}
