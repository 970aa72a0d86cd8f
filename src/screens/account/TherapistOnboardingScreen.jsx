import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { therapistFormSchema } from "#domain/account/account";
import { useCredentialMutation } from "#hooks/account/useAccount";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

export function TherapistOnboardingScreen() {
  const { t } = useTranslation("account");
  const registerMutation = useCredentialMutation("registerTherapist");
  const form = useSchemaForm({
    schema: therapistFormSchema,
    defaultValues: { displayName: "", institutionCode: "" },
    onSubmit: registerMutation.mutate,
  });

  return (
    <ScreenLayout title={t("onboarding.therapistTitle")}>
      <FormTextField
        form={form}
        name="displayName"
        label={t("onboarding.name")}
        hint={t("onboarding.therapistNameHint")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        form={form}
        name="institutionCode"
        label={t("onboarding.institutionCode")}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <SubmitButton
        form={form}
        mutation={registerMutation}
        label={t("common:continue")}
      />
    </ScreenLayout>
  );
}
