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
  const { t } = useTranslation("settings");
  const showToast = useToast();
  const unlock = useUnlock({
    onSuccess(result) {
      if (result === "unavailable") {
        showToast({ message: t("errors:reasons.no-passcode") });
      }
    },
  });
  useAutomaticPrompt(unlock);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ScreenLayout leadingControl="none">
      <EmptyState
        illustration="journal"
        title={t("lock.title")}
        message={t("lock.message")}
        style={styles.message}
      />
      <ErrorNotice error={unlock.error} />
      <Button
        icon={LockOpen}
        label={t("lock.unlock")}
        isBusy={unlock.isPending}
        onPress={() => unlock.mutate()}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: "center" },
});
