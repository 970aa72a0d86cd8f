import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { StatementCard } from "#blocks/consent/StatementCard";
import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { inviteCodeFormSchema } from "#domain/invites/invite";
import { usePreviewInvite } from "#hooks/invites/useInvites";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Checks an invite code, which shares nothing, and calls `onPreview(invite)`. */
export function InviteCodeForm({ onPreview }) {
  const { t } = useTranslation("consent");
  const previewMutation = usePreviewInvite();
  const form = useSchemaForm({
    schema: inviteCodeFormSchema,
    defaultValues: { inviteCode: "" },
    // The server's response applies only to the code that was sent.
    listeners: { onChange: previewMutation.reset },
    onSubmit: (values) =>
      previewMutation.mutate(values, { onSuccess: onPreview }),
  });

  return (
    <>
      <Card>
        <Stack>
          <FormTextField
            form={form}
            name="inviteCode"
            label={t("code.label")}
            hint={t("code.hint")}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => form.handleSubmit()}
          />
          <SubmitButton
            form={form}
            mutation={previewMutation}
            label={t("code.submit")}
          />
          <AppText variant="bodySmall" color="secondaryText">
            {t("connect.intro")}
          </AppText>
        </Stack>
      </Card>
      <StatementCard
        title={t("connect.benefitsTitle")}
        statements={[
          { icon: NotebookPen, text: t("connect.benefits.registrations") },
          { icon: MessageCircle, text: t("connect.benefits.contact") },
          { icon: ShieldCheck, text: t("connect.benefits.control") },
        ]}
      />
    </>
  );
}
