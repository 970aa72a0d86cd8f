import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { useSignOut } from "#hooks/auth/useAccount";

/** Leaves an account whose set-up is unfinished. */
export function SwitchAccountButton() {
  const { t } = useTranslation("auth");
  const signOut = useSignOut();

  return (
    <Button
      label={t("useAnotherAccount")}
      variant="text"
      onPress={() => signOut.mutate()}
    />
  );
}
