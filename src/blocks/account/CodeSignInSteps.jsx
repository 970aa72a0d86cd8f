import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeForm } from "#blocks/account/CodeForm";
import { EmailField } from "#blocks/account/EmailField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Button } from "#components/buttons/Button";
import { emailFormSchema } from "#domain/account/account";
import { useRequestCode } from "#hooks/account/useAccount";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Asks for an address, mails it a code, then shows CodeForm. */
export function CodeSignInSteps({ initialEmail, ...codeFormProps }) {
  const { t } = useTranslation("account");
  const [recipient, setRecipient] = useState(null);
  const requestCodeMutation = useRequestCode();
  const form = useSchemaForm({
    schema: emailFormSchema,
    defaultValues: { email: initialEmail },
    onSubmit: ({ email }) =>
      requestCodeMutation.mutate(
        { email },
        { onSuccess: () => setRecipient(email) },
      ),
  });

  if (recipient) {
    return (
      <>
        <CodeForm
          email={recipient}
          requestCodeMutation={requestCodeMutation}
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
      <SubmitButton
        form={form}
        mutation={requestCodeMutation}
        label={t("code.send")}
      />
    </>
  );
}
