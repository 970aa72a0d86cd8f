import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";

/** Returns `copyText(text)`, which reports its result in a toast. */
export function useCopyText(successMessage) {
  const { t } = useTranslation("common");
  const showToast = useToast();

  return async function copyText(text) {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast({
      message: isCopied ? successMessage : t("errors:reasons.unknown"),
    });
  };
}
