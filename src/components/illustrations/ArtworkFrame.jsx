import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

/** A decorative SVG whose `canvas` is scaled to cover the frame, and cropped. */
export function ArtworkFrame({ canvas, height, style, children }) {
  return (
    <View aria-hidden style={[styles.frame, { height }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${canvas.width} ${canvas.height}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
