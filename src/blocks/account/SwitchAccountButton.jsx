import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { useSignOut } from "#hooks/account/useAccount";

/** Signs out of an account whose onboarding is incomplete. */
export function SwitchAccountButton() {
  const { t } = useTranslation("account");
  const signOutMutation = useSignOut();

  return (
    <Button
      label={t("useAnotherAccount")}
      variant="text"
      onPress={() => signOutMutation.mutate()}
    />
  );
}
