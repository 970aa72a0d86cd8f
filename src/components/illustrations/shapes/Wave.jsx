import { Path } from "react-native-svg";

// The control-point distance at which a cubic Bézier curve matches a cosine.
const COSINE_HANDLE_RATIO = 0.364;

/**
 * A cosine wave, filled down to the bottom of `canvas`. One crest is at
 * (`x`, `y`), and the troughs lie `depth` lower.
 */
export function Wave({
  canvas,
  x,
  y,
  wavelength,
  depth,
  fill,
  opacity,
  outline,
}) {
  const slopeWidth = wavelength / 2;
  const handle = slopeWidth * COSINE_HANDLE_RATIO;
  const startX = (x % wavelength) - wavelength;
  const periodCount = Math.ceil(canvas.width / wavelength) + 2;
  const getSlopePath = (deltaY) =>
    `c${handle} 0 ${slopeWidth - handle} ${deltaY} ${slopeWidth} ${deltaY}`;
  const surfacePath = (getSlopePath(depth) + getSlopePath(-depth)).repeat(
    periodCount,
  );

  return (
    <Path
      d={`M${startX} ${y}${surfacePath}V${canvas.height + 2}H${startX}z`}
      fill={fill}
      fillOpacity={opacity}
      stroke={outline}
      strokeWidth={2}
    />
  );
}
