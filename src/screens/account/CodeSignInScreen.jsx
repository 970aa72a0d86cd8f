import { useTranslation } from "react-i18next";

import { CodeSignInSteps } from "#blocks/account/CodeSignInSteps";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { PrivacyNoticeButton } from "#blocks/settings/PrivacyNoticeButton";

export function CodeSignInScreen({ route }) {
  const { t } = useTranslation("account");

  return (
    <ScreenLayout title={t("code.title")} subtitle={t("code.subtitle")}>
      <CodeSignInSteps
        initialEmail={route.params.email}
        submitLabel={t("signIn")}
      />
      <PrivacyNoticeButton />
    </ScreenLayout>
  );
}
