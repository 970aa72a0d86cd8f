import { useTranslation } from "react-i18next";

import { PasswordForm } from "#blocks/account/PasswordForm";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Button } from "#components/buttons/Button";
import { ROUTES } from "#constants/routes";
import { signInFormSchema } from "#domain/account/account";
import { useCredentialMutation } from "#hooks/account/useAccount";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

export function SignInScreen({ navigation }) {
  const { t } = useTranslation("account");
  const signInMutation = useCredentialMutation("signInWithPassword");
  const form = useSchemaForm({
    schema: signInFormSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: signInMutation.mutate,
  });

  function openWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getFieldValue("email") });
  }

  return (
    <ScreenLayout title={t("signInTitle")}>
      <PasswordForm
        form={form}
        mutation={signInMutation}
        submitLabel={t("signIn")}
      />
      <Button
        label={t("useCode")}
        variant="secondary"
        onPress={() => openWithEmail(ROUTES.CODE_SIGN_IN)}
      />
      <Button
        label={t("forgotPassword")}
        variant="text"
        onPress={() => openWithEmail(ROUTES.RESET_PASSWORD)}
      />
    </ScreenLayout>
  );
}
