import { G } from "react-native-svg";

/** Moves and scales children that are drawn around the origin. */
export function Positioned({ x, y, scale = 1, angle = 0, children }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>
      {children}
    </G>
  );
}
