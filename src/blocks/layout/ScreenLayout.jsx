import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DamageNotice } from "#blocks/layout/DamageNotice";
import { ScreenBackground } from "#blocks/layout/ScreenBackground";
import { ScreenHeader } from "#blocks/layout/ScreenHeader";
import { ScreenTitle } from "#blocks/layout/ScreenTitle";
import { SyncPausedBar } from "#blocks/layout/SyncPausedBar";
import { Stack } from "#components/containers/Stack";
import { ROUTES } from "#constants/routes";
import { spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function Footer({ bottomInset, ...stackProps }) {
  const { colors, borderWidth } = useTheme();
  const themedStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.surfaceBorder,
    borderTopWidth: borderWidth,
    paddingBottom: bottomInset + spacing.md,
  };
  return (
    <Stack gap="sm" style={[styles.footer, themedStyle]} {...stackProps} />
  );
}

function ScrollingBody({
  heading,
  footer,
  bottomInset,
  scrollRef,
  onScroll,
  children,
}) {
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xl + (footer ? 0 : bottomInset);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        onScroll={onScroll}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {heading}
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Footer
            bottomInset={bottomInset}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function FixedBody({ heading, footer, bottomInset, children }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.body}
    >
      {heading && <View style={styles.fixedHeading}>{heading}</View>}
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
        {children}
      </View>
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

/**
 * The frame of every screen. Children scroll, padded and 16 pt apart; with
 * `isScrollable={false}` they fill the body unpadded, for a virtualised list.
 * `isTitleCompact` moves the title into the header. `footer` stays above the
 * keyboard. `leadingControl` overrides the header's back or settings button.
 */
export function ScreenLayout({
  title,
  subtitle,
  titleAction,
  isTitleCompact = false,
  isScrollable = true,
  leadingControl,
  ...bodyProps
}) {
  const route = useRoute();
  const isTab = useNavigation().getState().type === "tab";
  const insets = useSafeAreaInsets();
  const isCrisis = route.name === ROUTES.CRISIS;
  const stackControl = route.name === ROUTES.MAIN ? "none" : "back";
  const Body = isScrollable ? ScrollingBody : FixedBody;

  return (
    <ScreenBackground>
      <ScreenHeader
        leadingControl={leadingControl ?? (isTab ? "settings" : stackControl)}
        title={isTitleCompact ? title : null}
        hasCrisisLink={!isCrisis}
      />
      {!isCrisis && <SyncPausedBar />}
      {isTab && <DamageNotice />}
      <Body
        heading={
          title && !isTitleCompact ? (
            <ScreenTitle
              title={title}
              subtitle={subtitle}
              action={titleAction}
            />
          ) : null
        }
        // The tab bar already covers the bottom inset.
        bottomInset={isTab ? 0 : insets.bottom}
        {...bodyProps}
      />
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  fixedHeading: {
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
