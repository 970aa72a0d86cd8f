import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { EmailField } from "#blocks/auth/EmailField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { formatInviteCode, inviteFormSchema } from "#domain/invite";
import { useCreateInvite } from "#hooks/connections/useInvites";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

function CreatedInviteNotice({ inviteCode, mailStatus, email }) {
  const { t } = useTranslation("connections");
  const code = formatInviteCode(inviteCode);

  return (
    <Notice
      tone={mailStatus === "failed" ? "danger" : "success"}
      message={t(`invite.created.${mailStatus}`, { code, email })}
    />
  );
}

/** The result shows while its code is in `openInvites`, or those are null (unknown). */
export function CreateInviteForm({ openInvites }) {
  const { t } = useTranslation("connections");
  const creation = useCreateInvite();
  const form = useSchemaForm({
    schema: inviteFormSchema,
    defaultValues: { email: "" },
    onSubmit: (values) => creation.mutate(values, { onSuccess: handleCreated }),
  });
  const isCreatedInviteOpen =
    openInvites?.some(
      ({ inviteCode }) => inviteCode === creation.data?.inviteCode,
    ) ?? creation.isSuccess;

  function handleCreated() {
    Keyboard.dismiss();
    form.reset();
  }

  return (
    <Card>
      <Stack>
        <EmailField
          form={form}
          label={t("invite.email")}
          hint={t("invite.emailHint")}
          autoComplete="off"
          returnKeyType="done"
        />
        <SubmitButton
          form={form}
          mutation={creation}
          icon={Plus}
          label={t("invite.create")}
        />
        {isCreatedInviteOpen && (
          <CreatedInviteNotice {...creation.data} {...creation.variables} />
        )}
      </Stack>
    </Card>
  );
}
