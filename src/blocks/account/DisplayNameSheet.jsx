import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { clientFormSchema } from "#domain/account/account";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";
import { useProfile } from "#hooks/account/useProfile";

export function DisplayNameSheet({ onClose }) {
  const { t } = useTranslation("settings");
  const { role } = useCurrentUser();
  const [{ displayName }, updateProfile] = useProfile();
  const saveMutation = useMutation({
    mutationFn: updateProfile,
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: clientFormSchema,
    defaultValues: { displayName },
    onSubmit: saveMutation.mutate,
  });

  return (
    <BottomSheet isVisible title={t("profile.changeName")} onClose={onClose}>
      <FormTextField
        form={form}
        name="displayName"
        label={t("account:onboarding.name")}
        hint={t(`profile.nameHints.${role}`)}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => form.handleSubmit()}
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
