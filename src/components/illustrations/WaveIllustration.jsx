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

// Taller than wide, so that a frame crops sky and water and keeps both sides.
const CANVAS = { width: 360, height: 400 };

const STARS = [
  { x: 34, y: 120, scale: 0.7 },
  { x: 104, y: 106, scale: 0.45 },
  { x: 132, y: 138, scale: 0.9 },
  { x: 236, y: 104, scale: 0.5 },
  { x: 324, y: 114, scale: 0.8 },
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
      <Sky canvas={CANVAS} palette={palette} horizonY={210} />
      <Sun palette={palette} x={216} y={196} radius={40} />
      {isDark ? (
        STARS.map((star) => <Star key={star.x} color={palette.sun} {...star} />)
      ) : (
        <Birds color={nearColor} x={140} y={142} />
      )}
      <Cloud palette={palette} x={62} y={168} scale={1.1} />
      <Cloud palette={palette} x={292} y={152} scale={0.7} />
      <Lighthouse palette={palette} x={312} y={204} scale={0.45} />
      <Wave
        {...waveProps}
        x={316}
        y={205}
        wavelength={290}
        depth={11}
        fill={farColor}
      />
      <Wave
        {...waveProps}
        x={92}
        y={219}
        wavelength={230}
        depth={10}
        fill={middleColor}
        opacity={0.45}
      />
      <PaperBoat palette={palette} x={112} y={240} scale={1.15} angle={-5} />
      <Wave
        {...waveProps}
        x={146}
        y={237}
        wavelength={250}
        depth={14}
        fill={middleColor}
      />
      <Wave
        {...waveProps}
        x={30}
        y={258}
        wavelength={290}
        depth={20}
        fill={nearColor}
        opacity={0.5}
      />
      <Wave
        {...waveProps}
        x={130}
        y={282}
        wavelength={340}
        depth={20}
        fill={nearColor}
      />
      <Wave
        {...waveProps}
        x={290}
        y={326}
        wavelength={380}
        depth={26}
        fill={palette.deepWater}
      />
      <WavyLine x={181} y={222} segmentCount={10} color={palette.reflection} />
      <WavyLine
        x={192}
        y={235}
        segmentCount={7}
        color={palette.reflection}
        opacity={0.9}
      />
      <WavyLine
        x={199}
        y={254}
        segmentCount={5}
        color={palette.reflection}
        opacity={0.75}
      />
      <WavyLine
        x={206}
        y={267}
        segmentCount={3}
        color={palette.reflection}
        opacity={0.6}
      />
    </ArtworkFrame>
  );
}
