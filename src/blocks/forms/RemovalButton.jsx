import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Button } from "#components/buttons/Button";

/** A delete button with a confirmation. `sheetProps` go to MutationSheet. */
export function RemovalButton({ label, icon, ...sheetProps }) {
  const { t } = useTranslation("common");
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <MutationSheet
        isVisible={isConfirming}
        confirmLabel={t("delete")}
        isDestructive
        onClose={() => setIsConfirming(false)}
        {...sheetProps}
      />
    </>
  );
}
