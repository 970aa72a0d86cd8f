import { StyleSheet, useWindowDimensions } from "react-native";

import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { SceneIllustration } from "#components/illustrations/SceneIllustration";
import { AppText } from "#components/texts/AppText";
import { spacing } from "#styles/tokens";

const SHORT_WINDOW_HEIGHT = 700;

/**
 * An illustrated message with one optional action. `illustration` is a name
 * that SceneIllustration takes; in a short window it shrinks, so that the action
 * stays in view.
 */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant,
  onActionPress,
  style,
}) {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <Stack gap="lg" align="center" style={[styles.container, style]}>
      {illustration ? (
        <SceneIllustration name={illustration} size={isShort ? 96 : 160} />
      ) : null}
      <Stack gap="sm" style={styles.texts}>
        {title ? (
          <AppText variant="heading" align="center">
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {actionLabel ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          variant={actionVariant}
          onPress={onActionPress}
          style={styles.action}
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  texts: { maxWidth: 320, width: "100%" },
  action: {
    marginTop: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.xl,
  },
});
