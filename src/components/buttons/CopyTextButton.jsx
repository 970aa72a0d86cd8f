import { useTranslation } from "react-i18next";

import { LinkButton } from "#components/buttons/LinkButton";
import { useCopyText } from "#components/feedback/useCopyText";

export function CopyTextButton({ text }) {
  const { t } = useTranslation("common");
  const copyText = useCopyText(t("copied"));

  return <LinkButton label={t("copy")} onPress={() => copyText(text)} />;
}
