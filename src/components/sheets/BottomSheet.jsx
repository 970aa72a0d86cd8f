import X from "lucide-react-native/icons/x";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "#components/buttons/IconButton";
import { Row } from "#components/containers/Row";
import { AppModal } from "#components/sheets/AppModal";
import { SheetAccessoryContext } from "#components/sheets/SheetAccessoryContext";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const MIN_BACKDROP_HEIGHT = 56;

/**
 * A modal sheet whose children scroll, 16 pt apart, above the keyboard. The
 * close button, the backdrop and the system's back action call `onClose`.
 */
export function BottomSheet({ isVisible, title, onClose, children }) {
  const { t } = useTranslation("common");
  const { colors, borderWidth } = useTheme();
  const insets = useSafeAreaInsets();
  const accessory = useContext(SheetAccessoryContext);

  return (
    <AppModal isVisible={isVisible} onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          styles.container,
          { paddingTop: insets.top + MIN_BACKDROP_HEIGHT },
        ]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              outlineColor: colors.surfaceBorder,
              outlineWidth: borderWidth,
            },
          ]}
        >
          <Row align="flex-start" style={styles.header}>
            <AppText variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              label={t("close")}
              color="secondaryText"
              onPress={onClose}
            />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <View
        style={[styles.accessory, { top: insets.top, right: insets.right }]}
      >
        {accessory}
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", flex: 1, justifyContent: "flex-end" },
  accessory: {
    marginRight: spacing.lg,
    marginTop: spacing.xs,
    position: "absolute",
  },
  sheet: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    flexShrink: 1,
    maxWidth: 560,
    outlineStyle: "solid",
    width: "100%",
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.lg,
  },
  title: { flex: 1, paddingVertical: 9 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
