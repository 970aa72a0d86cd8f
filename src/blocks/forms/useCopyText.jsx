import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { useReportError } from "#hooks/app/useReportError";

/** Returns `copyText(text)`, which reports its result in a toast. */
export function useCopyText(successMessage) {
  const reportError = useReportError();
  const { t } = useTranslation("common");
  const showToast = useToast();

  return async function copyText(text) {
    const isCopied = await setStringAsync(text).catch((error) => {
      reportError("system.copyText", error);
      return false;
    });
    showToast({
      message: isCopied ? successMessage : t("errors:reasons.unknown"),
    });
  };
}
