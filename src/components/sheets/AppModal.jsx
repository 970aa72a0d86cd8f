import { noop } from "es-toolkit";
import { createContext, useContext, useEffect, useState } from "react";
import { Modal, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { HideableView } from "#components/containers/HideableView";
import { PrivacyCover } from "#components/containers/PrivacyCover";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";

const RetentionContext = createContext(noop);

/**
 * Render this while a share sheet or picker is open above an AppModal, so that
 * the app lock only hides that modal. On iOS, an unmount would dismiss the
 * share sheet instead, and leave an empty modal that blocks every touch.
 */
export function ModalRetainer() {
  const setIsRetained = useContext(RetentionContext);
  useEffect(() => {
    setIsRetained(true);
    return () => setIsRetained(false);
  }, [setIsRetained]);
  return null;
}

/**
 * A transparent full-screen `Modal` that obeys OverlayVisibilityContext. Use it
 * for every modal. Android's back button calls `onClose`.
 */
export function AppModal({ isVisible, onClose, children }) {
  const areOverlaysVisible = useContext(OverlayVisibilityContext);
  const isMotionReduced = useReducedMotion();
  const [isRetained, setIsRetained] = useState(false);

  // Unmounting skips the closing animation, which would show above the lock.
  if (!areOverlaysVisible && !isRetained) {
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
      <HideableView isHidden={!areOverlaysVisible} style={styles.content}>
        <RetentionContext value={setIsRetained}>{children}</RetentionContext>
      </HideableView>
      <PrivacyCover />
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
