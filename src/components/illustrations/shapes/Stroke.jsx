import { Path } from "react-native-svg";

/** An unfilled path with round ends. */
export function Stroke({ d, color, width = 2.5, opacity }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

/** A line that reads as both handwriting and water, `segmentCount` × 7 wide. */
export function WavyLine({ x, y, segmentCount, ...strokeProps }) {
  return (
    <Stroke
      d={`M${x} ${y}q3.5-3 7 0${"t7 0".repeat(segmentCount - 1)}`}
      {...strokeProps}
    />
  );
}
