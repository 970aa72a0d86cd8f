import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { useToast } from "#components/feedback/Toast";
import { BottomSheet } from "#components/sheets/BottomSheet";
import {
  CONTACTS_SECTION,
  MAX_ITEM_LENGTH,
} from "#domain/safetyPlan/safetyPlan";
import { useReportError } from "#hooks/app/useReportError";
import { useItemForm } from "#hooks/safetyPlan/useItemEditor";
import { useRestoreItem } from "#hooks/safetyPlan/useRestoreItem";

function ItemFields({ form, section }) {
  const { t } = useTranslation("safetyPlan");
  const isContact = section === CONTACTS_SECTION;

  return (
    <>
      <FormTextField
        form={form}
        name="text"
        label={t(`sections.${section}.label`)}
        hint={t(`sections.${section}.example`)}
        multiline={!isContact}
        characterLimit={isContact ? undefined : MAX_ITEM_LENGTH}
        autoFocus
      />
      {isContact && (
        <FormTextField
          form={form}
          name="phone"
          label={t("item.phone")}
          keyboardType="phone-pad"
        />
      )}
    </>
  );
}

/** Edits `item`, and confirms before it discards a change. */
export function ItemSheet({ item, onClose }) {
  const reportError = useReportError();
  const { t } = useTranslation("safetyPlan");
  const showToast = useToast();
  const restoreItem = useRestoreItem();
  const [isConfirming, setIsConfirming] = useState(false);
  const { form, saveMutation, removeMutation, hasChanges } = useItemForm(item, {
    onSaved: onClose,
    onRemoved: handleRemoved,
  });

  function handleRemoved(removal) {
    onClose();
    showToast({
      message: t("item.removed"),
      actionLabel: t("common:undo"),
      onActionPress: () =>
        restoreItem(removal).catch((error) => {
          reportError("storage.restoreRecord", error);
          showToast({ message: t("errors.notRestored") });
        }),
    });
  }

  // The question replaces the sheet's content: iOS shows one modal at a time.
  if (isConfirming) {
    const resumeEditing = () => setIsConfirming(false);
    return (
      <BottomSheet isVisible title={t("discard.title")} onClose={resumeEditing}>
        <Stack gap="sm">
          <Button label={t("discard.cancel")} onPress={resumeEditing} />
          <Button
            label={t("discard.confirm")}
            variant="dangerText"
            onPress={onClose}
          />
        </Stack>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible
      title={t(`sections.${item.section}.title`)}
      onClose={() => (hasChanges() ? setIsConfirming(true) : onClose())}
    >
      <ItemFields form={form} section={item.section} />
      <Stack gap="sm">
        <ErrorNotice error={removeMutation.error} />
        <SubmitButton
          form={form}
          mutation={saveMutation}
          label={t("common:save")}
        />
        {item.createdAt && (
          <Button
            label={t("common:remove")}
            variant="dangerText"
            isBusy={removeMutation.isPending}
            onPress={() => removeMutation.mutate()}
          />
        )}
      </Stack>
    </BottomSheet>
  );
}
