import { useTranslation } from "react-i18next";

import { SubmitButton } from "#blocks/forms/SubmitButton";
import { AuthenticatorCodeField } from "#blocks/secondFactor/AuthenticatorCodeField";
import { secondFactorFormSchema } from "#domain/account/account";
import { useSecurityMutation } from "#hooks/account/useSecurity";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Passes the second factor. With `enrolmentToken`, it also activates that one. */
export function SecondFactorForm({ enrolmentToken }) {
  const { t } = useTranslation("common");
  const mutation = useSecurityMutation("passSecondFactor");
  const form = useSchemaForm({
    schema: secondFactorFormSchema,
    defaultValues: { authenticatorCode: "" },
    onSubmit: (values) => mutation.mutate({ ...values, enrolmentToken }),
  });

  return (
    <>
      <AuthenticatorCodeField form={form} autoFocus={!enrolmentToken} />
      <SubmitButton
        form={form}
        mutation={mutation}
        label={t("continue")}
        // The screen closes only once the profile names a new factor.
        isBusy={mutation.isPending || mutation.isSuccess}
      />
    </>
  );
}
