import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "#components/buttons/IconButton";
import { HideableView } from "#components/containers/HideableView";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** The surface of a BottomSheet, with its title and its scrolling children. */
export function SheetPanel({
  title,
  onClose,
  isHidden = false,
  footer,
  children,
}) {
  const { t } = useTranslation("common");
  const { colors, borderWidth } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <HideableView
      isHidden={isHidden}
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
          { paddingBottom: footer ? spacing.xs : paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Stack gap="sm" style={[styles.footer, { paddingBottom }]}>
          {footer}
        </Stack>
      ) : null}
    </HideableView>
  );
}

const styles = StyleSheet.create({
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
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
