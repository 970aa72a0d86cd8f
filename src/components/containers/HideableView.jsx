import { StyleSheet, View } from "react-native";

/**
 * A view that `isHidden` removes from sight, touch, layout and screen readers.
 * Its children stay in the native tree: on iOS, `display: "none"` would unmount
 * a modal among them, and can leave one on screen that takes every touch.
 */
export function HideableView({ isHidden, style, ...viewProps }) {
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[style, isHidden && styles.hidden]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { inset: 0, opacity: 0, pointerEvents: "none", position: "absolute" },
});
