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

export const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
// Clears the tab bar, and a footer with one button.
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
export function ToastProvider({ children }) {
  const areOverlaysVisible = useContext(OverlayVisibilityContext);
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.actionLabel
      ? ACTION_TOAST_DURATION_MS
      : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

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
