import { useTranslation } from "react-i18next";

import { useCopyText } from "#blocks/forms/useCopyText";
import { LinkButton } from "#components/buttons/LinkButton";

export function CopyTextButton({ text }) {
  const { t } = useTranslation("common");
  const copyText = useCopyText(t("copied"));

  return <LinkButton label={t("copy")} onPress={() => copyText(text)} />;
}
