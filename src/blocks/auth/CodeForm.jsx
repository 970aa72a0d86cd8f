import { useTranslation } from "react-i18next";

import { CodeField } from "#blocks/auth/CodeField";
import { NewPasswordField } from "#blocks/auth/NewPasswordField";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Button } from "#components/buttons/Button";
import { useToast } from "#components/feedback/Toast";
import { AppText } from "#components/texts/AppText";
import { codeFormSchema, resetPasswordFormSchema } from "#domain/account";
import { useCredentialMutation } from "#hooks/auth/useAccount";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

const MESSAGE_KEYS_BY_REQUEST_STATUS = {
  idle: "code.enter",
  pending: "code.sending",
  success: "code.sent",
  error: "code.enter",
};

/** Signs in with the code that the mutation `codeRequest` mailed to `email`. */
export function CodeForm({ email, codeRequest, submitLabel, isPasswordReset }) {
  const { t } = useTranslation("auth");
  const showToast = useToast();
  const signIn = useCredentialMutation(
    isPasswordReset ? "resetPassword" : "signInWithCode",
  );
  const form = useSchemaForm({
    schema: isPasswordReset ? resetPasswordFormSchema : codeFormSchema,
    defaultValues: { code: "", password: "" },
    onSubmit: (values) => signIn.mutate({ ...values, email }),
  });

  function handleResend() {
    signIn.reset();
    codeRequest.mutate(
      { email },
      { onSuccess: () => showToast({ message: t("code.resent") }) },
    );
  }

  return (
    <>
      <AppText>
        {t(MESSAGE_KEYS_BY_REQUEST_STATUS[codeRequest.status], { email })}
      </AppText>
      <ErrorNotice error={codeRequest.error} />
      <CodeField form={form} autoFocus />
      {isPasswordReset && <NewPasswordField form={form} name="password" />}
      <SubmitButton form={form} mutation={signIn} label={submitLabel} />
      <Button
        label={t("code.resend")}
        variant="text"
        isBusy={codeRequest.isPending}
        onPress={handleResend}
      />
    </>
  );
}
