import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { EmptyState } from "#components/states/EmptyState";
import { ErrorState } from "#components/states/ErrorState";
import { Skeleton } from "#components/states/Skeleton";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";

/** Says why the Journal has no rows. `journal` comes from useRegistrations. */
export function JournalEmptyState({ journal }) {
  const { t } = useTranslation("journal");
  const { openNewRegistration } = useOpenRegistrationEditor();
  const { registrations, status, isComplete, reload } = journal;

  if (status !== "loading" && registrations.length > 0) {
    return (
      <EmptyState
        illustration="search"
        title={t("noMatches.title")}
        message={t("noMatches.message")}
      />
    );
  }
  if (status === "error") {
    return <ErrorState message={t("readError")} onRetry={reload} />;
  }
  if (!isComplete) {
    return <Skeleton rowCount={4} />;
  }
  return (
    <EmptyState
      illustration="journal"
      title={t("empty.title")}
      message={t("empty.message")}
      actionLabel={t("empty.action")}
      actionIcon={Plus}
      onActionPress={openNewRegistration}
    />
  );
}
