import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { ArtworkFrame } from "#components/illustrations/ArtworkFrame";
import {
  Lighthouse,
  PaperBoat,
} from "#components/illustrations/shapes/seaShapes";
import {
  Cloud,
  Moon,
  Star,
  Sun,
} from "#components/illustrations/shapes/skyShapes";
import { WavyLine } from "#components/illustrations/shapes/Stroke";
import { Wave } from "#components/illustrations/shapes/Wave";
import { AppText } from "#components/texts/AppText";
import { spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const CANVAS = { width: 360, height: 120 };

const SUN_POSITIONS = {
  morning: { x: 276, y: 68, radius: 22 },
  afternoon: { x: 282, y: 48, radius: 15 },
  evening: { x: 276, y: 82, radius: 26 },
};

const STARS = [
  { x: 214, y: 46, scale: 0.45 },
  { x: 244, y: 60, scale: 0.65 },
  { x: 312, y: 34, scale: 0.5 },
  { x: 342, y: 16, scale: 0.7 },
];

function SkyObjects({ dayPart, palette }) {
  if (dayPart === "night") {
    return (
      <>
        <Moon palette={palette} x={280} y={50} radius={14} />
        {STARS.map((star) => (
          <Star key={star.x} color={palette.sun} {...star} />
        ))}
      </>
    );
  }
  return (
    <>
      <Sun palette={palette} {...SUN_POSITIONS[dayPart]} />
      <Cloud palette={palette} x={232} y={62} scale={0.55} />
    </>
  );
}

function Seascape({ dayPart, palette }) {
  const [farColor, middleColor, nearColor] = palette.waves;
  const waveProps = { canvas: CANVAS, outline: palette.outline, depth: 7 };
  const lineProps = { color: palette.reflection, width: 2 };

  return (
    <ArtworkFrame canvas={CANVAS} style={styles.seascape}>
      <SkyObjects dayPart={dayPart} palette={palette} />
      <Lighthouse palette={palette} x={332} y={76} scale={0.4} />
      <Wave {...waveProps} x={334} y={76} wavelength={250} fill={farColor} />
      <PaperBoat palette={palette} x={178} y={94} scale={0.68} angle={-4} />
      <Wave {...waveProps} x={196} y={92} wavelength={210} fill={middleColor} />
      <Wave {...waveProps} x={60} y={104} wavelength={270} fill={nearColor} />
      <WavyLine {...lineProps} x={256} y={89} segmentCount={6} />
      <WavyLine {...lineProps} x={266} y={102} segmentCount={3} opacity={0.8} />
    </ArtworkFrame>
  );
}

/** A title in the sky of a seascape for `dayPart`. The sky grows with the text. */
export function SeascapeHeader({ dayPart, title, subtitle }) {
  const { artwork, seascapes } = useTheme();
  const palette = { ...artwork, ...seascapes[dayPart] };
  const textStyle = { color: palette.text };

  return (
    <LinearGradient colors={palette.sky} locations={[0, 0.75]}>
      <View style={styles.texts}>
        <AppText variant="title" style={textStyle}>
          {title}
        </AppText>
        <AppText variant="label" style={textStyle}>
          {subtitle}
        </AppText>
      </View>
      <Seascape dayPart={dayPart} palette={palette} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  texts: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, zIndex: 1 },
  // The top of the canvas is empty sky, which lies behind the text.
  seascape: {
    aspectRatio: CANVAS.width / CANVAS.height,
    marginTop: -46,
    width: "100%",
  },
});
