import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { Badge } from "#components/labels/Badge";
import { useActiveConnection } from "#hooks/connections/useConnections";

/** Labels a draft response as private or shared. */
export function AudienceLabel({ isPrivate }) {
  const { t } = useTranslation("questionnaires");
  const { data: connection } = useActiveConnection();

  if (isPrivate) {
    return <Badge tone="neutral" icon={Lock} label={t("journal:private")} />;
  }
  const label = connection
    ? t("audience.therapist", { name: connection.therapistName })
    : t("audience.laterTherapist");
  return <Badge tone="accent" icon={Eye} label={label} />;
}
