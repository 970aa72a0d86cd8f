import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { useOnConnectionEndings } from "#hooks/connections/useConnectionEndings";

/** Tells a therapist, on whichever screen is open, that a connection has ended. */
export function useEndedConnectionToast() {
  const { t } = useTranslation("connections");
  const showToast = useToast();

  useOnConnectionEndings((endings) => {
    const lines = endings.map(({ endedBy, clientName }) =>
      t(`ended.${endedBy}`, { name: clientName }),
    );
    showToast({ message: lines.join("\n") });
  });
}
