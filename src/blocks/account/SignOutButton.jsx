import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SignOutSheet } from "#blocks/account/SignOutSheet";
import { Button } from "#components/buttons/Button";

/** For a registered user who cannot reach Settings. */
export function SignOutButton() {
  const { t } = useTranslation("account");
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        label={t("signOut.label")}
        variant="text"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <SignOutSheet onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
