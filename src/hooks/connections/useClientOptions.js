import { useTranslation } from "react-i18next";

import { sortByClientName } from "#domain/caseload/caseload";
import { useActiveConnections } from "#hooks/connections/useConnections";

/** Returns a therapist's clients as sheet options, whose `value` is a connection id. */
export function useClientOptions() {
  const { i18n } = useTranslation();
  const { data: connections } = useActiveConnections();
  return sortByClientName(connections, i18n.language).map(
    ({ id, clientName, clientEmail }) => ({
      value: id,
      label: clientName,
      description: clientEmail,
    }),
  );
}
