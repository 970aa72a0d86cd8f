import { useTranslation } from "react-i18next";

import { CodeSignInSteps } from "#blocks/account/CodeSignInSteps";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation("account");

  return (
    <ScreenLayout title={t("reset.title")} subtitle={t("reset.subtitle")}>
      <CodeSignInSteps
        initialEmail={route.params.email}
        submitLabel={t("reset.submit")}
        isPasswordReset
      />
    </ScreenLayout>
  );
}
