import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "#blocks/forms/SubmitButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { CancelSessionButton } from "#blocks/sessions/CancelSessionButton";
import { SessionFields } from "#blocks/sessions/SessionFields";
import { Notice } from "#components/feedback/Notice";
import { useToast } from "#components/feedback/Toast";
import { FieldError } from "#components/inputs/FieldError";
import { useActiveConnections } from "#hooks/connections/useConnections";
import { useSessionForm } from "#hooks/sessions/useSessionForm";

/**
 * The screen that edits `session`, or creates one. Without `connection`, it asks
 * for a client.
 */
export function SessionEditor({ session, connection }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const showToast = useToast();
  const { connections } = useActiveConnections();
  const { form, mutation, isDraftRestored, discardDraft } = useSessionForm({
    session,
    connectionId: connection?.id ?? null,
    connections,
    onSaved: () => {
      showToast({ message: t("editor.saved") });
      navigation.goBack();
    },
  });

  const footer = (
    <>
      <form.Subscribe selector={(state) => state.isValid}>
        {(isValid) => !isValid && <FieldError message={t("errors.invalid")} />}
      </form.Subscribe>
      <SubmitButton form={form} mutation={mutation} label={t("common:save")} />
    </>
  );

  return (
    <ScreenLayout
      title={session ? t("editor.editTitle") : t("editor.createTitle")}
      subtitle={connection && t("withName", { name: connection.clientName })}
      footer={footer}
    >
      {isDraftRestored && (
        <Notice
          message={t("editor.draftRestored")}
          actionLabel={t("editor.discardDraft")}
          onActionPress={discardDraft}
        />
      )}
      <SessionFields
        form={form}
        connections={connections}
        isClientFixed={Boolean(connection)}
      />
      {session && <CancelSessionButton sessionId={session.id} />}
    </ScreenLayout>
  );
}
