import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { Button } from "#components/buttons/Button";
import { useToast } from "#components/feedback/Toast";
import { useCancelSession } from "#hooks/sessions/useSessionWrites";

// The editor, and the room that opened it.
const SESSION_SCREEN_COUNT = 2;

export function CancelSessionButton({ sessionId }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useCancelSession(sessionId, {
    onSuccess: () => {
      showToast({ message: t("cancel.done") });
      if (navigation.isFocused()) {
        navigation.pop(SESSION_SCREEN_COUNT);
      }
    },
  });

  return (
    <>
      <Button
        variant="dangerText"
        icon={CalendarX}
        label={t("cancel.action")}
        onPress={() => setIsConfirming(true)}
      />
      <MutationSheet
        isVisible={isConfirming}
        isDestructive
        mutation={mutation}
        title={t("cancel.title")}
        message={t("cancel.message")}
        confirmLabel={t("cancel.confirm")}
        cancelLabel={t("cancel.keep")}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
