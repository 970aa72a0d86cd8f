import { useTranslation } from "react-i18next";

import { IdentityProofForm } from "#blocks/account/IdentityProofForm";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { useToast } from "#components/feedback/Toast";
import { useHasPassword, useSecurityMutation } from "#hooks/auth/useSecurity";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

export function PasswordScreen() {
  const { t } = useTranslation("settings");
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const action = useHasPassword() ? "change" : "set";
  const setPassword = useSecurityMutation("setPassword", {
    onSuccess() {
      showToast({ message: t("password.saved") });
      closeScreen();
    },
  });

  return (
    <ScreenLayout
      title={t(`password.titles.${action}`)}
      subtitle={t(`password.subtitles.${action}`)}
    >
      <IdentityProofForm
        hasNewPassword
        mutation={setPassword}
        label={t("password.save")}
      />
    </ScreenLayout>
  );
}
