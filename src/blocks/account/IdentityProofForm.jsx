import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeField } from "#blocks/account/CodeField";
import { NewPasswordField } from "#blocks/account/NewPasswordField";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { AuthenticatorCodeField } from "#blocks/secondFactor/AuthenticatorCodeField";
import { Button } from "#components/buttons/Button";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { PasswordField } from "#components/inputs/PasswordField";
import { SegmentedControl } from "#components/inputs/SegmentedControl";
import { AppText } from "#components/texts/AppText";
import { LiveText } from "#components/texts/LiveText";
import {
  IDENTITY_PROOF_SCHEMAS,
  newPasswordFormSchema,
  secondFactorFormSchema,
} from "#domain/account/account";
import { useRequestCode } from "#hooks/account/useAccount";
import { useHasPassword } from "#hooks/account/useSecurity";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";
import { useProfile } from "#hooks/account/useProfile";

function CodeFields({ form }) {
  const { t } = useTranslation("account");
  const [{ email }] = useProfile();
  const { mutate, isPending, isSuccess, error } = useRequestCode();

  return (
    <>
      <LiveText variant="bodySmall" color="secondaryText">
        {t(isSuccess ? "code.sent" : "identity.codeMessage", { email })}
      </LiveText>
      <ErrorNotice error={error} />
      <Button
        icon={Mail}
        label={t(isSuccess ? "code.resend" : "code.send")}
        variant="secondary"
        isBusy={isPending}
        onPress={() => mutate({ email })}
      />
      <CodeField form={form} />
    </>
  );
}

function MethodForm({ method, hasNewPassword, mutation, ...buttonProps }) {
  const { t } = useTranslation("account");
  const [{ isSecondFactorRequired }] = useProfile();
  const form = useSchemaForm({
    schema: IDENTITY_PROOF_SCHEMAS[method].extend({
      ...(hasNewPassword && newPasswordFormSchema.shape),
      ...(isSecondFactorRequired && secondFactorFormSchema.shape),
    }),
    defaultValues: {
      currentPassword: "",
      code: "",
      newPassword: "",
      authenticatorCode: "",
    },
    onSubmit: (values) => mutation.mutate(values),
  });

  return (
    <>
      {method === "code" ? (
        <CodeFields form={form} />
      ) : (
        <FormTextField
          form={form}
          name="currentPassword"
          Input={PasswordField}
          label={t("identity.currentPassword")}
          autoComplete="current-password"
        />
      )}
      {hasNewPassword && <NewPasswordField form={form} name="newPassword" />}
      {isSecondFactorRequired && <AuthenticatorCodeField form={form} />}
      <SubmitButton form={form} mutation={mutation} {...buttonProps} />
    </>
  );
}

/**
 * Runs `mutation` with the user's `currentPassword` or an e-mailed `code`, and
 * with a `newPassword` if `hasNewPassword`. Other props go to the submit button.
 */
export function IdentityProofForm(formProps) {
  const { t } = useTranslation("account");
  const hasPassword = useHasPassword();
  const [method, setMethod] = useState(hasPassword ? "password" : "code");
  const options = Object.keys(IDENTITY_PROOF_SCHEMAS).map((value) => ({
    value,
    label: t(`identity.methods.${value}`),
  }));

  return (
    <Card>
      <Stack gap="lg">
        <AppText role="heading" variant="bodyStrong">
          {t("identity.title")}
        </AppText>
        {hasPassword && (
          <SegmentedControl
            label={t("identity.title")}
            options={options}
            value={method}
            onChange={setMethod}
          />
        )}
        <MethodForm key={method} method={method} {...formProps} />
      </Stack>
    </Card>
  );
}
