import { StyleSheet, View } from "react-native";

import { LockView } from "#blocks/lock/LockView";
import { PrivacyCover } from "#components/containers/PrivacyCover";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";
import { useIsLocked } from "#hooks/lock/useIsLocked";

/** Hides a screen while the app is locked. It stays mounted, with its input. */
export function LockGate({ children }) {
  const isLocked = useIsLocked();

  return (
    <OverlayVisibilityContext value={!isLocked}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={isLocked ? styles.hidden : styles.visible}
      >
        {children}
        <PrivacyCover />
      </View>
      {isLocked && <LockView />}
    </OverlayVisibilityContext>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: "none" },
});
