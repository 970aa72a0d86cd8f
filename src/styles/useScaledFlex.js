import { useWindowDimensions } from "react-native";

/**
 * Returns the style of a control in a wrapping Row that needs `width` points at a
 * font scale of 1. Larger text moves it to its own line, so no word breaks.
 */
export function useScaledFlex(width, flexGrow = 1) {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: width * fontScale, flexGrow, flexShrink: 1 };
}
