import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { phoneNumberFormSchema } from "#domain/phoneNumber";
import { useCrisisSettings } from "#hooks/crisis/useCrisisSettings";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Edits the user's number `name`: "gpPhone" or "customCrisisPhone". */
export function PhoneNumberSheet({ name, onClose }) {
  const { t } = useTranslation("crisis");
  const settings = useCrisisSettings();
  const save = useMutation({
    mutationFn: ({ phoneNumber }) =>
      settings.savePhoneNumber(name, phoneNumber),
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: phoneNumberFormSchema,
    defaultValues: { phoneNumber: settings[name] ?? "" },
    onSubmit: save.mutate,
  });

  return (
    <BottomSheet isVisible title={t(`numbers.${name}.label`)} onClose={onClose}>
      <FormTextField
        form={form}
        name="phoneNumber"
        label={t("phoneNumber")}
        hint={settings[name] ? t("numberHint") : undefined}
        keyboardType="phone-pad"
        autoFocus
      />
      <SubmitButton form={form} mutation={save} label={t("common:save")} />
    </BottomSheet>
  );
}
