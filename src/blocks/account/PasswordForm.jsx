import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { EmailField } from "#blocks/account/EmailField";
import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { PasswordField } from "#components/inputs/PasswordField";

/** The address and password fields of `form`. Other props go to the latter. */
export function PasswordForm({
  form,
  mutation,
  submitLabel,
  ...passwordProps
}) {
  const { t } = useTranslation("account");
  const passwordRef = useRef(null);

  return (
    <>
      <EmailField
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <FormTextField
        form={form}
        name="password"
        Input={PasswordField}
        ref={passwordRef}
        label={t("password")}
        returnKeyType="go"
        onSubmitEditing={() => form.handleSubmit()}
        {...passwordProps}
      />
      <SubmitButton form={form} mutation={mutation} label={submitLabel} />
    </>
  );
}
