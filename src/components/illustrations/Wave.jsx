import { Path } from "react-native-svg";

/**
 * A filled sine-like wave in a canvas of `width` × `height`. Its crests are at
 * `y`, one of them at `x`, and its troughs lie `depth` lower.
 */
export function Wave({ canvas, x, y, wavelength, depth, fill, outline }) {
  const half = wavelength / 2;
  // This control-point distance makes a cubic Bézier curve approximate a cosine.
  const handle = half * 0.364;
  const startX = (x % wavelength) - wavelength;
  const periodCount = Math.ceil(canvas.width / wavelength) + 2;
  const getSlope = (rise) =>
    `c${handle} 0 ${half - handle} ${rise} ${half} ${rise}`;
  const surface = (getSlope(depth) + getSlope(-depth)).repeat(periodCount);

  return (
    <Path
      d={`M${startX} ${y}${surface}V${canvas.height + 2}H${startX}z`}
      fill={fill}
      stroke={outline}
      strokeWidth={2}
    />
  );
}
