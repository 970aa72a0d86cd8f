import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Button } from "#components/buttons/Button";
import { useEndSession } from "#hooks/sessions/useSessionWrites";

export function EndSessionButton({ sessionId }) {
  const { t } = useTranslation("sessionRoom");
  const mutation = useEndSession(sessionId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        label={t("end.action")}
        onPress={() => setIsConfirming(true)}
      />
      <MutationSheet
        isVisible={isConfirming}
        mutation={mutation}
        title={t("end.title")}
        message={t("end.message")}
        confirmLabel={t("end.confirm")}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
