import { StyleSheet } from "react-native";

import { LockView } from "#blocks/lock/LockView";
import { HideableView } from "#components/containers/HideableView";
import { PrivacyCover } from "#components/containers/PrivacyCover";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";
import { useIsLocked } from "#hooks/lock/useIsLocked";

/** Hides a screen while the app is locked. It stays mounted, with its input. */
export function LockGate({ children }) {
  const isLocked = useIsLocked();

  return (
    <OverlayVisibilityContext value={!isLocked}>
      <HideableView isHidden={isLocked} style={styles.screen}>
        {children}
        <PrivacyCover />
      </HideableView>
      {isLocked && <LockView />}
    </OverlayVisibilityContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
