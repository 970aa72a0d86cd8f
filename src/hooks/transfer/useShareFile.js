import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useAppServices } from "#hooks/app/useAppServices";
import { useUserServices } from "#hooks/app/useUserServices";
import { canOpenShareSheet } from "#services/transfer/shareFile";

/**
 * Returns `shareFile(uri, mimeType)`, which resolves with whether it opened the
 * share sheet. It opens none once the caller is unmounted, unfocused or locked.
 */
export function useShareFile() {
  const { sharing } = useAppServices().adapters;
  const services = useUserServices();
  const navigation = useNavigation();
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return async function shareFile(uri, mimeType) {
    const isVisible =
      isMountedRef.current &&
      navigation.isFocused() &&
      canOpenShareSheet(services);
    if (isVisible) {
      await sharing.shareFile(uri, mimeType);
    }
    return isVisible;
  };
}
