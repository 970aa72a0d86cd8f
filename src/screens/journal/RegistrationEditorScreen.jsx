import { useTranslation } from "react-i18next";

import { RegistrationEditor } from "#blocks/journal/editor/RegistrationEditor";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { EmptyState } from "#components/states/EmptyState";
import { ErrorState } from "#components/states/ErrorState";
import { Skeleton } from "#components/states/Skeleton";
import { useInitialDraft } from "#hooks/journal/useRegistrationDrafts";

function EditorLoader({ registrationId, mood }) {
  const { t } = useTranslation("journal");
  const { draft, isRestored, resetCount, discardDraft, status, reload } =
    useInitialDraft({ registrationId, mood });

  if (draft) {
    return (
      <RegistrationEditor
        key={resetCount}
        draft={draft}
        isRestored={isRestored}
        onDiscard={discardDraft}
      />
    );
  }
  return (
    <ScreenLayout title={t("editor.title")}>
      {status === "loading" && <Skeleton />}
      {status === "error" && (
        <ErrorState message={t("readError")} onRetry={reload} />
      )}
      {status === "ready" && (
        <EmptyState illustration="journal" message={t("editor.notFound")} />
      )}
    </ScreenLayout>
  );
}

/** Takes the `registrationId` of a registration or a draft, or a `mood`. */
export function RegistrationEditorScreen({ route }) {
  return <EditorLoader key={route.params?.registrationId} {...route.params} />;
}
