import { useEffect, useMemo, useState } from "react";
import {
  Animated,
  Easing,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { ArtworkFrame } from "#components/illustrations/ArtworkFrame";
import { PaperBoat } from "#components/illustrations/shapes/seaShapes";
import { Cloud, Sky, Sun } from "#components/illustrations/shapes/skyShapes";
import { WavyLine } from "#components/illustrations/shapes/Stroke";
import { Wave } from "#components/illustrations/shapes/Wave";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const CANVAS = { width: 240, height: 240 };
// The distance between low and high tide, as a fraction of the diameter.
const TIDAL_RANGE = 0.26;
const MAX_DIAMETER = 280;
const WINDOW_HEIGHT_FRACTION = 0.3;

function Backdrop({ diameter }) {
  const { artwork: palette } = useTheme();
  return (
    <ArtworkFrame canvas={CANVAS} height={diameter}>
      <Sky canvas={CANVAS} palette={palette} horizonY={160} />
      <Sun palette={palette} x={150} y={104} radius={32} />
      <Cloud palette={palette} x={66} y={66} scale={0.75} />
    </ArtworkFrame>
  );
}

function Sea({ diameter }) {
  const { artwork: palette } = useTheme();
  const [farColor, middleColor, nearColor] = palette.waves;
  const waveProps = { canvas: CANVAS, outline: palette.outline, depth: 12 };
  return (
    <ArtworkFrame canvas={CANVAS} height={diameter}>
      <Wave {...waveProps} x={200} y={102} wavelength={210} fill={farColor} />
      <PaperBoat palette={palette} x={92} y={126} scale={0.85} angle={-4} />
      <Wave
        {...waveProps}
        x={110}
        y={124}
        wavelength={190}
        fill={middleColor}
      />
      <Wave {...waveProps} x={20} y={150} wavelength={230} fill={nearColor} />
      <Wave
        {...waveProps}
        x={170}
        y={192}
        wavelength={260}
        fill={palette.deepWater}
      />
      <WavyLine x={132} y={142} segmentCount={6} color={palette.reflection} />
    </ArtworkFrame>
  );
}

/**
 * A round view of the sea, whose water moves to `level`, from 0 to 1, in
 * `durationMs`. With reduced motion, the water stays at its first level.
 */
export function TideIllustration({ level, durationMs = 1000 }) {
  const { artwork: palette, borderWidth } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { height } = useWindowDimensions();
  const [animatedLevel] = useState(() => new Animated.Value(level));
  const diameter = Math.min(
    MAX_DIAMETER,
    Math.round(height * WINDOW_HEIGHT_FRACTION),
  );
  const translateY = useMemo(
    () =>
      animatedLevel.interpolate({
        inputRange: [0, 1],
        outputRange: [diameter * TIDAL_RANGE, 0],
      }),
    [animatedLevel, diameter],
  );
  const frameStyle = {
    borderColor: palette.outline,
    borderWidth: palette.outline ? borderWidth : 0,
    height: diameter,
    width: diameter,
  };

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.timing(animatedLevel, {
      toValue: level,
      duration: durationMs,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedLevel, level, durationMs, isMotionReduced]);

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <Backdrop diameter={diameter} />
      <Animated.View
        style={[StyleSheet.absoluteFill, { transform: [{ translateY }] }]}
      >
        <Sea diameter={diameter} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: radii.pill, overflow: "hidden" },
});
