import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { CodeForm } from "#blocks/auth/CodeForm";
import { SwitchAccountButton } from "#blocks/auth/SwitchAccountButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { useAccountState, useRequestCode } from "#hooks/auth/useAccount";

export function VerifyEmailScreen() {
  const { t } = useTranslation("auth");
  const { email } = useAccountState();
  const codeRequest = useRequestCode();
  const requestCode = codeRequest.mutate;

  useEffect(() => requestCode({ email }), [requestCode, email]);

  return (
    <ScreenLayout title={t("verify.title")}>
      <CodeForm
        email={email}
        codeRequest={codeRequest}
        submitLabel={t("verify.submit")}
      />
      <SwitchAccountButton />
    </ScreenLayout>
  );
}
