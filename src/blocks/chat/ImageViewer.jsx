import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ZoomableImage } from "#blocks/chat/ZoomableImage";
import { IconButton } from "#components/buttons/IconButton";
import { AppModal } from "#components/sheets/AppModal";
import { spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** Shows the image at `uri` full screen. */
export function ImageViewer({ uri, onClose }) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <AppModal isVisible onClose={onClose}>
      {/* On Android, a modal is outside of the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { backgroundColor: colors.background }]}
      >
        <ZoomableImage uri={uri} label={t("attachments.fullScreenPicture")} />
        <IconButton
          icon={X}
          label={t("common:close")}
          variant="secondary"
          onPress={onClose}
          style={[styles.close, { top: insets.top + spacing.sm }]}
        />
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  close: { position: "absolute", right: spacing.lg },
});
