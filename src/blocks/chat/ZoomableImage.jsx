import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that a view of `size` points still covers its frame. */
function clampOffset(offset, size, scale) {
  "worklet";
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** An image that fills the screen, and zooms on a pinch or a double tap. */
export function ZoomableImage({ uri, label }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame}>
        <Animated.Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode the image at the size of the view.
          resizeMethod="scale"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  image: { flex: 1 },
});
