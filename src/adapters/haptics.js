import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export const haptics = {
  // On Android, `impactAsync` needs the VIBRATE permission, which is blocked.
  playLightImpact: () =>
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Light),
};
