import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Button } from "#components/buttons/Button";
import { useEndConnection } from "#hooks/connections/useEndConnection";

export function EndTreatmentButton({ connection }) {
  const { t } = useTranslation("connections");
  const [isConfirming, setIsConfirming] = useState(false);
  const ending = useEndConnection(connection.id);

  return (
    <>
      <Button
        label={t("endTreatment.open")}
        icon={Unlink}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <MutationSheet
        isVisible={isConfirming}
        isDestructive
        title={t("endTreatment.title", { name: connection.clientName })}
        message={t("endTreatment.message")}
        confirmLabel={t("endTreatment.confirm")}
        mutation={ending}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
