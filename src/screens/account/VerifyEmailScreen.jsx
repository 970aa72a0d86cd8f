import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { CodeForm } from "#blocks/account/CodeForm";
import { SwitchAccountButton } from "#blocks/account/SwitchAccountButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { useAccountState, useRequestCode } from "#hooks/account/useAccount";

export function VerifyEmailScreen() {
  const { t } = useTranslation("account");
  const { email } = useAccountState();
  const requestCodeMutation = useRequestCode();
  const requestCode = requestCodeMutation.mutate;

  useEffect(() => requestCode({ email }), [requestCode, email]);

  return (
    <ScreenLayout title={t("verify.title")}>
      <CodeForm
        email={email}
        requestCodeMutation={requestCodeMutation}
        submitLabel={t("verify.submit")}
      />
      <SwitchAccountButton />
    </ScreenLayout>
  );
}
