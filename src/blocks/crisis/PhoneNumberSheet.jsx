import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { createPhoneNumberFormSchema } from "#domain/crisis/phoneNumber";
import { useCrisisCountry } from "#hooks/crisis/useCrisisCountry";
import { useOwnNumber } from "#hooks/crisis/useOwnNumber";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Edits the user's number `name`, one of OWN_NUMBER_NAMES. */
export function PhoneNumberSheet({ name, onClose }) {
  const { t } = useTranslation("crisis");
  const { dialingCountry } = useCrisisCountry();
  const { phoneNumber, savePhoneNumber } = useOwnNumber(name);
  const saveMutation = useMutation({
    mutationFn: (values) => savePhoneNumber(values.phoneNumber),
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: createPhoneNumberFormSchema(dialingCountry),
    defaultValues: { phoneNumber: phoneNumber ?? "" },
    onSubmit: saveMutation.mutate,
  });

  return (
    <BottomSheet isVisible title={t(`numbers.${name}.label`)} onClose={onClose}>
      <FormTextField
        form={form}
        name="phoneNumber"
        label={t("phoneNumber")}
        hint={phoneNumber ? t("numberHint") : undefined}
        keyboardType="phone-pad"
        autoFocus
      />
      <SubmitButton
        form={form}
        mutation={saveMutation}
        label={t("common:save")}
      />
    </BottomSheet>
  );
}
