import LockOpen from "lucide-react-native/icons/lock-open";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Button } from "#components/buttons/Button";
import { useToast } from "#components/feedback/Toast";
import { EmptyState } from "#components/states/EmptyState";
import { useAutomaticPrompt, useUnlock } from "#hooks/lock/useAppLock";

export function LockView() {
  const { t } = useTranslation("lock");
  const showToast = useToast();
  const unlockMutation = useUnlock({
    onSuccess(result) {
      if (result === "unavailable") {
        showToast({ message: t("errors:reasons.no-passcode") });
      }
    },
  });
  useAutomaticPrompt(unlockMutation);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ScreenLayout leadingControl="none">
      <EmptyState
        illustration="journal"
        title={t("title")}
        message={t("message")}
        style={styles.message}
      />
      <ErrorNotice error={unlockMutation.error} />
      <Button
        icon={LockOpen}
        label={t("unlock")}
        isBusy={unlockMutation.isPending}
        onPress={() => unlockMutation.mutate()}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: "center" },
});
