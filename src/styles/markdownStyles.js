import { fontFamilies, radii, spacing, typography } from "#styles/tokens";

/** Returns react-native-markdown-display's styles, by node type, for `theme`. */
export function createMarkdownStyles({ colors, borderWidth }) {
  const majorHeading = {
    ...typography.heading,
    marginBottom: -spacing.sm,
    marginTop: spacing.md,
  };
  const minorHeading = {
    ...typography.article,
    fontFamily: fontFamilies.semibold,
    marginBottom: -spacing.md,
    marginTop: spacing.sm,
  };
  const list = { gap: spacing.sm };
  const listContent = { flex: 1, gap: spacing.sm };
  const listMarker = {
    color: colors.primary,
    fontFamily: fontFamilies.semibold,
  };
  const codeBlock = {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.sm,
    padding: spacing.md,
  };

  return {
    body: { ...typography.article, color: colors.text, gap: spacing.lg },
    paragraph: {},
    heading1: majorHeading,
    heading2: majorHeading,
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: { fontFamily: fontFamilies.semibold },
    em: { fontFamily: fontFamilies.italic },
    link: { color: colors.primary, textDecorationLine: "underline" },
    blockquote: {
      borderLeftColor: colors.primary,
      borderLeftWidth: 3,
      fontFamily: fontFamilies.italic,
      gap: spacing.sm,
      paddingLeft: spacing.lg,
    },
    bullet_list: list,
    ordered_list: list,
    list_item: { flexDirection: "row", gap: spacing.sm },
    bullet_list_icon: { ...listMarker, minWidth: spacing.md },
    ordered_list_icon: { ...listMarker, minWidth: 20 },
    bullet_list_content: listContent,
    ordered_list_content: listContent,
    code_inline: { backgroundColor: colors.surfaceMuted },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { backgroundColor: colors.surfaceBorder, height: borderWidth },
    table: typography.bodySmall,
    tr: {
      borderBottomColor: colors.surfaceBorder,
      borderBottomWidth: borderWidth,
      flexDirection: "row",
    },
    th: { fontFamily: fontFamilies.semibold },
  };
}
