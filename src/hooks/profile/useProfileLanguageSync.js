import { noop } from "es-toolkit";
import { useEffect } from "react";

import { useUserServices } from "#hooks/app/useUserServices";
import { useLanguage } from "#hooks/locale/useLanguage";

/**
 * Sets the language of the user's mails to the app's. It ignores a change of
 * the profile, so two devices with different languages do not keep writing.
 */
export function useProfileLanguageSync() {
  const { profile } = useUserServices();
  const language = useLanguage();

  useEffect(() => {
    if (profile.getProfile().language !== language) {
      // After a failed write, the next launch tries again.
      profile.update({ language }).catch(noop);
    }
  }, [profile, language]);
}
