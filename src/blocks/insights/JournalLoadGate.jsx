import { useTranslation } from "react-i18next";

import { FirstSyncNotice } from "#blocks/journal/FirstSyncNotice";
import { ErrorState } from "#components/states/ErrorState";
import { Skeleton } from "#components/states/Skeleton";

/**
 * Renders `children` once `journal`, a result of useRegistrations, is read from
 * the device, under a notice while its first pull is incomplete.
 */
export function JournalLoadGate({ journal, children }) {
  const { t } = useTranslation("journal");

  if (journal.status === "error") {
    return <ErrorState message={t("readError")} onRetry={journal.reload} />;
  }
  if (journal.status === "loading") {
    return <Skeleton />;
  }
  return (
    <>
      <FirstSyncNotice />
      {children}
    </>
  );
}
