import { CONTROL_HEIGHT, radii, spacing } from "#styles/tokens";

/** Returns the box style that text inputs and picker fields share. */
export function getInputStyle({ colors, borderWidth }, hasError) {
  return {
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.danger : colors.inputBorder,
    borderRadius: radii.md,
    borderWidth,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    paddingVertical: spacing.md - borderWidth,
  };
}
