import { ArtworkFrame } from "#components/illustrations/ArtworkFrame";
import {
  Lighthouse,
  PaperBoat,
} from "#components/illustrations/shapes/seaShapes";
import {
  Birds,
  Cloud,
  Sky,
  Star,
  Sun,
} from "#components/illustrations/shapes/skyShapes";
import { WavyLine } from "#components/illustrations/shapes/Stroke";
import { Wave } from "#components/illustrations/shapes/Wave";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const CANVAS = { width: 360, height: 240 };

const STARS = [
  { x: 34, y: 40, scale: 0.7 },
  { x: 104, y: 26, scale: 0.45 },
  { x: 132, y: 58, scale: 0.9 },
  { x: 236, y: 24, scale: 0.5 },
  { x: 324, y: 34, scale: 0.8 },
];

/** The Welcome screen's seascape: a paper boat at sunrise, or by moonlight. */
export function WaveIllustration({ height = 240, style }) {
  const { artwork: palette, isDark, borderWidth } = useTheme();
  const [farColor, middleColor, nearColor] = palette.waves;
  const waveProps = { canvas: CANVAS, outline: palette.outline };
  const frameStyle = {
    alignSelf: "stretch",
    borderRadius: radii.xl,
    borderColor: palette.outline,
    borderWidth: palette.outline ? borderWidth : 0,
  };

  return (
    <ArtworkFrame canvas={CANVAS} height={height} style={[frameStyle, style]}>
      <Sky canvas={CANVAS} palette={palette} horizonY={130} />
      <Sun palette={palette} x={216} y={116} radius={40} />
      {isDark ? (
        STARS.map((star) => <Star key={star.x} color={palette.sun} {...star} />)
      ) : (
        <Birds color={nearColor} x={140} y={62} />
      )}
      <Cloud palette={palette} x={62} y={88} scale={1.1} />
      <Cloud palette={palette} x={292} y={72} scale={0.7} />
      <Lighthouse palette={palette} x={322} y={124} scale={0.45} />
      <Wave
        {...waveProps}
        x={326}
        y={125}
        wavelength={290}
        depth={11}
        fill={farColor}
      />
      <Wave
        {...waveProps}
        x={92}
        y={139}
        wavelength={230}
        depth={10}
        fill={middleColor}
        opacity={0.45}
      />
      <PaperBoat palette={palette} x={112} y={160} scale={1.15} angle={-5} />
      <Wave
        {...waveProps}
        x={146}
        y={157}
        wavelength={250}
        depth={14}
        fill={middleColor}
      />
      <Wave
        {...waveProps}
        x={30}
        y={178}
        wavelength={290}
        depth={20}
        fill={nearColor}
        opacity={0.5}
      />
      <Wave
        {...waveProps}
        x={130}
        y={202}
        wavelength={340}
        depth={20}
        fill={nearColor}
      />
      <WavyLine x={181} y={142} segmentCount={10} color={palette.reflection} />
      <WavyLine
        x={192}
        y={155}
        segmentCount={7}
        color={palette.reflection}
        opacity={0.9}
      />
      <WavyLine
        x={199}
        y={174}
        segmentCount={5}
        color={palette.reflection}
        opacity={0.75}
      />
      <WavyLine
        x={206}
        y={187}
        segmentCount={3}
        color={palette.reflection}
        opacity={0.6}
      />
    </ArtworkFrame>
  );
}
