import { useTranslation } from "react-i18next";

import { RestoredDraftNotice } from "#blocks/forms/RestoredDraftNotice";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { CancelSessionButtons } from "#blocks/sessions/CancelSessionButtons";
import { SessionFields } from "#blocks/sessions/SessionFields";
import { useToast } from "#components/feedback/Toast";
import { FieldError } from "#components/inputs/FieldError";
import { useActiveConnections } from "#hooks/connections/useConnections";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";
import { useSessionForm } from "#hooks/sessions/useSessionForm";

/**
 * The screen that edits `session`, or creates one. Without `connection`, it asks
 * for a client.
 */
export function SessionEditor({ session, connection, previousSession }) {
  const { t } = useTranslation("sessions");
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const { data: connections } = useActiveConnections();
  const { form, mutation, lastVideoUrl, isDraftRestored, discardDraft } =
    useSessionForm({
      session,
      connectionId: connection?.id ?? null,
      previousSession,
      connections,
      onSaved: () => {
        showToast({ message: t("editor.saved") });
        closeScreen();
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
      {isDraftRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      <SessionFields
        form={form}
        lastVideoUrl={lastVideoUrl}
        isNew={!session}
        isClientFixed={Boolean(connection)}
      />
      {session && <CancelSessionButtons session={session} />}
    </ScreenLayout>
  );
}
