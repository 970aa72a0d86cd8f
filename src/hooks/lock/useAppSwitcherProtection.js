import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { useEffect } from "react";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

const PROTECTIONS_BY_PLATFORM = {
  ios: {
    enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disable: disableAppSwitcherProtectionAsync,
  },
  // Android's FLAG_SECURE blocks screenshots as well.
  android: {
    enable: preventScreenCaptureAsync,
    disable: allowScreenCaptureAsync,
  },
};

/** Enables the system's app switcher protection while `isEnabled`. */
export function useAppSwitcherProtection(isEnabled) {
  useEffect(() => {
    const protection = isEnabled ? PROTECTIONS_BY_PLATFORM[Platform.OS] : null;
    protection?.enable();
    return () => {
      protection?.disable();
    };
  }, [isEnabled]);
}
