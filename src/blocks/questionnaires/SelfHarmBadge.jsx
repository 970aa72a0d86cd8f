import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";

import { Badge } from "#components/labels/Badge";

/** Marks an answer above zero on a self-harm question. */
export function SelfHarmBadge() {
  const { t } = useTranslation("questionnaires");
  return <Badge tone="danger" icon={Flag} label={t("selfHarm.mark")} />;
}
