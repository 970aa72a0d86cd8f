import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CrisisHelp } from "#blocks/crisis/CrisisHelp";
import { ScreenBackground } from "#blocks/layout/ScreenBackground";
import { ScreenTitle } from "#blocks/layout/ScreenTitle";
import { Button } from "#components/buttons/Button";
import { spacing } from "#styles/tokens";

/** Replaces the navigator after a render error, and still offers crisis help. */
export function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation("layout");
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <ScreenBackground>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ScreenTitle title={t("crash.title")} subtitle={t("crash.message")} />
        <Button
          label={t("crash.restart")}
          variant="secondary"
          onPress={() => resetErrorBoundary()}
        />
        <CrisisHelp />
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
