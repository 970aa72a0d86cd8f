import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader speak `message` when it is set or changes. The alert
 * role alone announces nothing on iOS.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
