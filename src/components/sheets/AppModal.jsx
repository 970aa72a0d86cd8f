import { useContext } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { PrivacyCover } from "#components/containers/PrivacyCover";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";

/**
 * A transparent full-screen `Modal` that obeys OverlayVisibilityContext. Use it
 * for every modal. Android's back button calls `onClose`.
 */
export function AppModal({ isVisible, onClose, children }) {
  const areOverlaysVisible = useContext(OverlayVisibilityContext);
  const isMotionReduced = useReducedMotion();

  // Unmounting skips the closing animation, which would show above the lock.
  if (!areOverlaysVisible) {
    return null;
  }
  return (
    <Modal
      visible={Boolean(isVisible)}
      onRequestClose={onClose}
      animationType={isMotionReduced ? "none" : "fade"}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {children}
      <PrivacyCover />
    </Modal>
  );
}
