import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "#components/inputs/SwitchRow";
import { useActiveConnection } from "#hooks/connections/useConnections";

/** The "Only for me" row of a ListGroup, which says who can read the record. */
export function PrivacySwitch({ isPrivate, onChange }) {
  const { t } = useTranslation("journal");
  const { data: connection } = useActiveConnection();
  const sharedDescription = connection
    ? t("editor.sharedWith", { name: connection.therapistName })
    : t("editor.sharedOnceConnected");

  return (
    <SwitchRow
      icon={Lock}
      label={t("private")}
      description={isPrivate ? t("editor.notShared") : sharedDescription}
      value={isPrivate}
      onChange={onChange}
    />
  );
}
