import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { LinkButton } from "#components/buttons/LinkButton";
import { useToast } from "#components/feedback/Toast";

export function CopyTextButton({ text }) {
  const { t } = useTranslation("chat");
  const showToast = useToast();

  async function handlePress() {
    await setStringAsync(text);
    showToast({ message: t("copied") });
  }

  return <LinkButton label={t("common:copy")} onPress={handlePress} />;
}
