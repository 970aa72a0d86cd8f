import { useEffect } from "react";

import { useReportError } from "#hooks/app/useReportError";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLanguage } from "#hooks/locale/useLanguage";

/**
 * Sets the language of the user's mails to the app's. It ignores a change of
 * the profile, so two devices with different languages do not keep writing.
 */
export function useProfileLanguageSync() {
  const reportError = useReportError();
  const { profile } = useUserServices();
  const language = useLanguage();

  useEffect(() => {
    if (profile.getProfile().language !== language) {
      // After a failed write, the next launch tries again.
      profile
        .update({ language })
        .catch((error) => reportError("profile.setLanguage", error));
    }
  }, [profile, language, reportError]);
}
