import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";

export function LadderNotice() {
  const { t } = useTranslation("attempts");
  return (
    <Notice tone="neutral" icon={ShieldCheck} message={t("ladder.safety")} />
  );
}
