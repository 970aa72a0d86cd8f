import { useTranslation } from "react-i18next";

import { RegistrationEditor } from "#blocks/journal/editor/RegistrationEditor";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { useEditorOriginal } from "#hooks/journal/useRegistrationDrafts";

function EditorLoader({ registrationId, initialFields, opensThoughtRecord }) {
  const { t } = useTranslation("journal");
  const { original, isRestored, resetCount, discardDraft, status, retry } =
    useEditorOriginal({ registrationId, initialFields });

  if (original) {
    return (
      <RegistrationEditor
        key={resetCount}
        original={original}
        isRestored={isRestored}
        opensThoughtRecord={opensThoughtRecord && resetCount === 0}
        onDiscard={discardDraft}
      />
    );
  }
  return (
    <ScreenLayout title={t("editor.title")}>
      <LoadState status={status} errorMessage={t("readError")} onRetry={retry}>
        <EmptyState illustration="journal" message={t("editor.notFound")} />
      </LoadState>
    </ScreenLayout>
  );
}

/**
 * Takes the `registrationId` of a registration or a draft, optionally with
 * `opensThoughtRecord`, or the `initialFields` of a new registration.
 */
export function RegistrationEditorScreen({ route }) {
  return <EditorLoader key={route.params?.registrationId} {...route.params} />;
}
