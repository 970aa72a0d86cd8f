import { useTranslation } from "react-i18next";

import { CodeField } from "#blocks/account/CodeField";
import { NewPasswordField } from "#blocks/account/NewPasswordField";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Button } from "#components/buttons/Button";
import { useToast } from "#components/feedback/Toast";
import { AppText } from "#components/texts/AppText";
import {
  codeFormSchema,
  resetPasswordFormSchema,
} from "#domain/account/account";
import { useCredentialMutation } from "#hooks/account/useAccount";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

const MESSAGE_KEYS_BY_REQUEST_STATUS = {
  idle: "code.enter",
  pending: "code.sending",
  success: "code.sent",
  error: "code.enter",
};

/** Signs in with the code that the mutation `requestCodeMutation` mailed to `email`. */
export function CodeForm({
  email,
  requestCodeMutation,
  submitLabel,
  isPasswordReset,
}) {
  const { t } = useTranslation("account");
  const showToast = useToast();
  const signInMutation = useCredentialMutation(
    isPasswordReset ? "resetPassword" : "signInWithCode",
  );
  const form = useSchemaForm({
    schema: isPasswordReset ? resetPasswordFormSchema : codeFormSchema,
    defaultValues: { code: "", password: "" },
    onSubmit: (values) => signInMutation.mutate({ ...values, email }),
  });

  function handleResend() {
    signInMutation.reset();
    requestCodeMutation.mutate(
      { email },
      { onSuccess: () => showToast({ message: t("code.resent") }) },
    );
  }

  return (
    <>
      <AppText>
        {t(MESSAGE_KEYS_BY_REQUEST_STATUS[requestCodeMutation.status], {
          email,
        })}
      </AppText>
      <ErrorNotice error={requestCodeMutation.error} />
      <CodeField form={form} autoFocus />
      {isPasswordReset && <NewPasswordField form={form} name="password" />}
      <SubmitButton form={form} mutation={signInMutation} label={submitLabel} />
      <Button
        label={t("code.resend")}
        variant="text"
        isBusy={requestCodeMutation.isPending}
        onPress={handleResend}
      />
    </>
  );
}
