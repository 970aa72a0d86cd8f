import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { EmailField } from "#blocks/account/EmailField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { formatInviteCode, inviteFormSchema } from "#domain/invites/invite";
import { useCreateInvite } from "#hooks/invites/useInvites";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

function CreatedInviteNotice({ inviteCode, mailStatus, email }) {
  const { t } = useTranslation("invites");
  const code = formatInviteCode(inviteCode);

  return (
    <Notice
      tone={mailStatus === "failed" ? "danger" : "success"}
      message={t(`created.${mailStatus}`, { code, email })}
    />
  );
}

/** The result shows while its code is in `openInvites`, or those are null (unknown). */
export function CreateInviteForm({ openInvites }) {
  const { t } = useTranslation("invites");
  const createMutation = useCreateInvite();
  const form = useSchemaForm({
    schema: inviteFormSchema,
    defaultValues: { email: "" },
    onSubmit: (values) =>
      createMutation.mutate(values, { onSuccess: handleCreated }),
  });
  const isCreatedInviteOpen =
    openInvites?.some(
      ({ inviteCode }) => inviteCode === createMutation.data?.inviteCode,
    ) ?? createMutation.isSuccess;

  function handleCreated() {
    Keyboard.dismiss();
    form.reset();
  }

  return (
    <Card>
      <Stack>
        <EmailField
          form={form}
          label={t("email")}
          hint={t("emailHint")}
          autoComplete="off"
          returnKeyType="done"
        />
        <SubmitButton
          form={form}
          mutation={createMutation}
          icon={Plus}
          label={t("create")}
        />
        {isCreatedInviteOpen && (
          <CreatedInviteNotice
            {...createMutation.data}
            {...createMutation.variables}
          />
        )}
      </Stack>
    </Card>
  );
}
