import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useCollection } from "#hooks/collections/useCollection";

/** Shows while the journal, or a part of it, cannot be read from the device. */
export function JournalErrorNotice() {
  const { t } = useTranslation("journal");
  const { data, status, retry } = useCollection("registrations");

  if (status !== "error") {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={data.length > 0 ? t("partialReadError") : t("readError")}
      actionLabel={t("common:retry")}
      onActionPress={retry}
    />
  );
}
