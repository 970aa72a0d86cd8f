import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { PrivateNotes } from "#blocks/privateNotes/PrivateNotes";

export function PrivateNotesScreen({ route }) {
  const { t } = useTranslation("privateNotes");
  const { connectionId, clientId, clientName } = route.params;

  return (
    <ScreenLayout
      title={t("title")}
      subtitle={t("subtitle", { name: clientName })}
    >
      <PrivateNotes
        key={clientId}
        subject={{ connectionId, clientId, sessionId: null }}
      />
    </ScreenLayout>
  );
}
