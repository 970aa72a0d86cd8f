import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Button } from "#components/buttons/Button";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { createPhoneNumberFormSchema } from "#domain/crisis/phoneNumber";
import { useSharePhoneNumber } from "#hooks/clientDetail/useSharePhoneNumber";
import { useCrisisCountry } from "#hooks/crisis/useCrisisCountry";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Edits the number on which the therapist may call. It is open while mounted. */
export function SharePhoneSheet({ connection, onClose }) {
  const { t } = useTranslation("clientDetail");
  const { dialingCountry } = useCrisisCountry();
  const { id, clientPhone, therapistName } = connection;
  const shareMutation = useSharePhoneNumber(id);

  function sharePhone(phone) {
    shareMutation.mutate(phone && { phone, country: dialingCountry ?? null }, {
      onSuccess: () => onClose(),
    });
  }

  const form = useSchemaForm({
    schema: createPhoneNumberFormSchema(dialingCountry),
    defaultValues: { phoneNumber: clientPhone?.phone ?? "" },
    onSubmit: ({ phoneNumber }) => sharePhone(phoneNumber),
  });

  return (
    <BottomSheet isVisible title={t("phone.title")} onClose={onClose}>
      <AppText color="secondaryText">
        {t("phone.message", { name: therapistName })}
      </AppText>
      <FormTextField
        form={form}
        name="phoneNumber"
        label={t("crisis:phoneNumber")}
        keyboardType="phone-pad"
        autoComplete="tel"
        autoFocus={!clientPhone}
      />
      <SubmitButton
        form={form}
        mutation={shareMutation}
        label={t("phone.share")}
      />
      {clientPhone && (
        <Button
          label={t("phone.stop")}
          variant="text"
          isDisabled={shareMutation.isPending}
          onPress={() => sharePhone(null)}
        />
      )}
    </BottomSheet>
  );
}
