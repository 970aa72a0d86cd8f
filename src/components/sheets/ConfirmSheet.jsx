import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";

/**
 * Asks before an action; a destructive `message` names what will be lost.
 * The sheet cannot be closed while `isBusy`, so that `error` is always seen.
 */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation("common");

  function handleClose() {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={handleClose}>
      {message ? <AppText color="secondaryText">{message}</AppText> : null}
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isBusy={isBusy}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t("cancel")}
          variant="text"
          isDisabled={isBusy}
          onPress={handleClose}
        />
      </Stack>
    </BottomSheet>
  );
}
