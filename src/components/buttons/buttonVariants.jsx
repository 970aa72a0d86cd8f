/** The theme colour names of each button variant. */
export const buttonVariants = {
  primary: { background: "primary", border: "primary", content: "onPrimary" },
  secondary: { background: "surface", border: "primary", content: "primary" },
  danger: { background: "danger", border: "danger", content: "onPrimary" },
  text: { content: "primary" },
  dangerText: { content: "danger" },
};

/** Returns the background and border style of a button `variant`. */
export function getButtonStyle({ colors, borderWidth }, variant) {
  const { background, border } = buttonVariants[variant];
  if (!background) {
    return null;
  }
  return {
    backgroundColor: colors[background],
    borderColor: colors[border],
    borderWidth,
  };
}
