import { useRef } from "react";

import { useToast } from "#components/feedback/Toast";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { getErrorReason } from "#domain/common/errors";
import { useFormatError } from "#hooks/locale/useErrorMessage";

/**
 * A ConfirmSheet that runs `mutation`, shows its progress and its error, and
 * closes when it succeeds. An error after the user has closed it shows as a
 * toast. `messagesByReason` overrides an error's message.
 */
export function MutationSheet({
  mutation,
  messagesByReason = {},
  onClose,
  ...sheetProps
}) {
  const showToast = useToast();
  const formatError = useFormatError();
  const closeCountRef = useRef(0);
  const getMessage = (error) =>
    messagesByReason[getErrorReason(error)] ?? formatError(error);

  function handleConfirm() {
    const closeCount = closeCountRef.current;
    mutation
      .mutateAsync(undefined, { onSuccess: () => onClose() })
      .catch((error) => {
        if (closeCountRef.current > closeCount) {
          showToast({ message: getMessage(error) });
        }
      });
  }

  function handleClose() {
    closeCountRef.current += 1;
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isBusy={mutation.isPending}
      error={mutation.error && getMessage(mutation.error)}
      onConfirm={handleConfirm}
      onClose={handleClose}
      {...sheetProps}
    />
  );
}
