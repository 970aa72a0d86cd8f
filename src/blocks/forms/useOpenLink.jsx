import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { useReportError } from "#hooks/app/useReportError";

/** Returns `openLink(httpsUrl)`, which shows a toast if no app can open it. */
export function useOpenLink() {
  const { t } = useTranslation("chat");
  const reportError = useReportError();
  const showToast = useToast();

  // Keyboards capitalise "Https", and Android matches a scheme case-sensitively.
  return (httpsUrl) =>
    openURL(httpsUrl.replace(/^https/i, "https")).catch((error) => {
      reportError("system.openUrl", error);
      showToast({ message: t("errors.linkFailed") });
    });
}
