import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { useEndConnection } from "#hooks/connections/useEndConnection";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

export function EndTreatmentButton({ connection }) {
  const { t } = useTranslation("connections");
  const [isConfirming, setIsConfirming] = useState(false);
  const ending = useEndConnection({ onSuccess: () => setIsConfirming(false) });
  const errorMessage = useErrorMessage(ending.error);

  function openSheet() {
    ending.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t("endTreatment.open")}
        variant="dangerText"
        onPress={openSheet}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t("endTreatment.title", { name: connection.clientName })}
        message={t("endTreatment.message")}
        confirmLabel={t("endTreatment.confirm")}
        isBusy={ending.isPending}
        error={errorMessage}
        onConfirm={() => ending.mutate(connection.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
