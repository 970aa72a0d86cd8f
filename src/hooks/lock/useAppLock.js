import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAppServices } from "#hooks/app/useAppServices";
import { useIsAppActive } from "#hooks/app/useIsAppActive";
import { useUserServices } from "#hooks/app/useUserServices";

function usePromptTexts() {
  const { t } = useTranslation("lock");
  return { promptMessage: t("prompt"), cancelLabel: t("common:cancel") };
}

export function useUnlock({ onSuccess } = {}) {
  const { appLock } = useUserServices();
  const promptTexts = usePromptTexts();
  return useMutation({
    mutationFn: () => appLock.unlock(promptTexts),
    onSuccess,
  });
}

/** Runs the mutation of `useUnlock` once after each lock, on the focused screen. */
export function useAutomaticPrompt({ mutate }) {
  const { appLock } = useUserServices();
  const isPromptDue = useStore(appLock.store, (state) => state.isPromptDue);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isPromptDue && isFocused && isAppActive) {
      mutate();
    }
  }, [isPromptDue, isFocused, isAppActive, mutate]);
}

/** Returns a mutation of `isEnabled`, whose result is whether the user confirmed. */
export function useSetAppLockEnabled({ onSuccess } = {}) {
  const { appLock } = useUserServices();
  const promptTexts = usePromptTexts();
  return useMutation({
    mutationFn: (isEnabled) => appLock.setEnabled(isEnabled, promptTexts),
    onSuccess,
  });
}

/** Refetches each time the app returns to the foreground. */
export function useIsPasscodeMissing() {
  const { deviceAuthentication } = useAppServices().adapters;
  const { data: isEnrolled } = useQuery({
    queryKey: ["deviceEnrolment"],
    queryFn: () => deviceAuthentication.isEnrolled(),
    enabled: useIsAppActive(),
  });
  return isEnrolled === false;
}
