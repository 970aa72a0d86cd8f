import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";

/**
 * A confirmation dialog; a destructive `message` names what is deleted. While
 * `isBusy` it offers Close instead of Cancel, because the request continues.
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

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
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
          label={isBusy ? t("close") : (cancelLabel ?? t("cancel"))}
          variant="text"
          onPress={onClose}
        />
      </Stack>
    </BottomSheet>
  );
}
