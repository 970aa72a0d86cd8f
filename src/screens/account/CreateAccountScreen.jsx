import { useTranslation } from "react-i18next";

import { PasswordForm } from "#blocks/account/PasswordForm";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { PrivacyNoticeButton } from "#blocks/settings/PrivacyNoticeButton";
import { Button } from "#components/buttons/Button";
import { ROUTES } from "#constants/routes";
import { createAccountFormSchema } from "#domain/account/account";
import { useCredentialMutation } from "#hooks/account/useAccount";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

export function CreateAccountScreen({ navigation }) {
  const { t } = useTranslation("account");
  const createAccountMutation = useCredentialMutation("createAccount");
  const form = useSchemaForm({
    schema: createAccountFormSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: createAccountMutation.mutate,
  });

  function handleUseCode() {
    const email = form.getFieldValue("email");
    navigation.navigate(ROUTES.CODE_SIGN_IN, { email });
  }

  return (
    <ScreenLayout
      title={t("createAccount")}
      subtitle={t("createAccountSubtitle")}
    >
      <PasswordForm
        form={form}
        mutation={createAccountMutation}
        submitLabel={t("common:continue")}
        hint={t("passwordHint")}
        autoComplete="new-password"
      />
      <Button label={t("useCode")} variant="text" onPress={handleUseCode} />
      <PrivacyNoticeButton />
    </ScreenLayout>
  );
}
