import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeForm } from "#blocks/auth/CodeForm";
import { EmailField } from "#blocks/auth/EmailField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Button } from "#components/buttons/Button";
import { emailFormSchema } from "#domain/account";
import { useRequestCode } from "#hooks/auth/useAccount";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Asks for an address, mails it a code, then shows CodeForm. */
export function CodeSignInSteps({ initialEmail, ...codeFormProps }) {
  const { t } = useTranslation("auth");
  const [recipient, setRecipient] = useState(null);
  const codeRequest = useRequestCode();
  const form = useSchemaForm({
    schema: emailFormSchema,
    defaultValues: { email: initialEmail },
    onSubmit: ({ email }) =>
      codeRequest.mutate({ email }, { onSuccess: () => setRecipient(email) }),
  });

  if (recipient) {
    return (
      <>
        <CodeForm
          email={recipient}
          codeRequest={codeRequest}
          {...codeFormProps}
        />
        <Button
          label={t("code.changeEmail")}
          variant="text"
          onPress={() => setRecipient(null)}
        />
      </>
    );
  }
  return (
    <>
      <EmailField
        form={form}
        returnKeyType="send"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <SubmitButton form={form} mutation={codeRequest} label={t("code.send")} />
    </>
  );
}
