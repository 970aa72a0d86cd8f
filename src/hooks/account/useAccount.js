import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAppServices } from "#hooks/app/useAppServices";

export function useAccountState() {
  return useStore(useAppServices().account.store);
}

/** Calls `listener` as soon as a signed-in user starts to be signed out. */
export function useSignOutListener(listener) {
  const { store } = useAppServices().account;
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (previousState.userServices && !state.userServices) {
          listener();
        }
      }),
    [store, listener],
  );
}

/**
 * Returns the mutation of one credential operation, such as
 * "signInWithPassword". It is pending until the account's status has followed.
 * The input's `nextRoute` opens after that.
 */
export function useCredentialMutation(operationName) {
  const { account, credentials } = useAppServices();
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: ({ nextRoute, ...input }) =>
      account.runTransition(
        (signal) => credentials[operationName]({ ...input, language }, signal),
        { nextRoute },
      ),
  });
}

export function useRequestCode() {
  const { credentials } = useAppServices();
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: ({ email }) => credentials.requestCode({ email, language }),
  });
}

export function useSignOut() {
  const { account } = useAppServices();
  return useMutation({ mutationFn: () => account.signOut() });
}
