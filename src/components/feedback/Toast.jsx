import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LinkButton } from "#components/buttons/LinkButton";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

// In points: above the tab bar, or a footer with one button.
const BOTTOM_OFFSET = 88;

const ToastContext = createContext(null);

function Toast({ message, actionLabel, onActionPress }) {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View
        style={[
          styles.toast,
          {
            backgroundColor: colors.inverseSurface,
            boxShadow: shadows.floating,
          },
        ]}
      >
        <AppText
          role="status"
          variant="label"
          color="onInverseSurface"
          style={styles.message}
        >
          {message}
        </AppText>
        {actionLabel ? (
          <LinkButton
            label={actionLabel}
            color="inversePrimary"
            onPress={onActionPress}
            style={styles.action}
          />
        ) : null}
      </View>
    </KeyboardStickyView>
  );
}

/** Shows one toast at a time above its children; a new one replaces the last. */
export function ToastProvider({ clock, timeouts, children }) {
  const areOverlaysVisible = useContext(OverlayVisibilityContext);
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.actionLabel
      ? timeouts.actionToastMs
      : timeouts.toastMs;
    return clock.startTimer(() => setToast(null), durationMs);
  }, [toast, clock, timeouts]);

  function handleActionPress() {
    setToast(null);
    toast.onActionPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && areOverlaysVisible ? (
        <Toast
          message={toast.message}
          actionLabel={toast.actionLabel}
          onActionPress={handleActionPress}
        />
      ) : null}
    </ToastContext>
  );
}

/**
 * Returns the stable function `showToast({ message, actionLabel, onActionPress })`.
 * `showToast(null)` hides the current toast.
 */
export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    left: spacing.lg,
    position: "absolute",
    right: spacing.lg,
  },
  toast: {
    alignItems: "center",
    borderRadius: radii.lg,
    flexDirection: "row",
    gap: spacing.lg,
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    width: "100%",
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { alignItems: "center", maxWidth: "50%" },
});
