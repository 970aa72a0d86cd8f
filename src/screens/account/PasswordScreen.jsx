import { useTranslation } from "react-i18next";

import { IdentityProofForm } from "#blocks/account/IdentityProofForm";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { useToast } from "#components/feedback/Toast";
import {
  useHasPassword,
  useSecurityMutation,
} from "#hooks/account/useSecurity";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

export function PasswordScreen() {
  const { t } = useTranslation("account");
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const action = useHasPassword() ? "change" : "set";
  const setPasswordMutation = useSecurityMutation("setPassword", {
    onSuccess() {
      showToast({ message: t("passwordChange.saved") });
      closeScreen();
    },
  });

  return (
    <ScreenLayout
      title={t(`passwordChange.titles.${action}`)}
      subtitle={t(`passwordChange.subtitles.${action}`)}
    >
      <IdentityProofForm
        hasNewPassword
        mutation={setPasswordMutation}
        label={t("passwordChange.save")}
      />
    </ScreenLayout>
  );
}
