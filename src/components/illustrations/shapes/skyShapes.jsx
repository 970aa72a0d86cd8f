import { useId } from "react";
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";

import { Positioned } from "#components/illustrations/shapes/Positioned";

/** Fills `canvas` with the palette's sky, which ends at `horizonY`. */
export function Sky({ canvas, palette, horizonY }) {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={palette.sky[0]} />
          <Stop offset={horizonY / canvas.height} stopColor={palette.sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect {...canvas} fill={`url(#${gradientId})`} />
    </>
  );
}

const HALOS = [
  { scale: 2.3, opacity: 0.07 },
  { scale: 1.8, opacity: 0.1 },
  { scale: 1.35, opacity: 0.16 },
];

/** A disc with halos, which an outlined (high-contrast) palette leaves out. */
export function Sun({ palette, x, y, radius }) {
  const halos = palette.outline ? [] : HALOS;

  return (
    <G fill={palette.sun}>
      {halos.map(({ scale, opacity }) => (
        <Circle
          key={scale}
          cx={x}
          cy={y}
          r={radius * scale}
          opacity={opacity}
        />
      ))}
      <Circle cx={x} cy={y} r={radius} />
    </G>
  );
}

export function Moon({ palette, x, y, radius }) {
  return (
    <Positioned x={x} y={y} scale={radius / 20}>
      <Path
        d="M-3-19.8A20 20 0 1 0 19.4 4.9 16.7 16.7 0 0 1-3-19.8z"
        fill={palette.sun}
      />
    </Positioned>
  );
}

export function Cloud({
  palette,
  opacity = palette.cloudOpacity,
  ...position
}) {
  return (
    <Positioned {...position}>
      <Path
        d="M-24 0a7 7 0 0 1 0-14h3a14 14 0 0 1 26-5 10 10 0 0 1 15 7h4a6 6 0 0 1 0 12z"
        fill={palette.paper}
        opacity={opacity}
      />
    </Positioned>
  );
}

export function Star({ color, ...position }) {
  return (
    <Positioned {...position}>
      <Path d="M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6z" fill={color} />
    </Positioned>
  );
}

export function Birds({ color, ...position }) {
  return (
    <Positioned {...position}>
      <Path
        d="M-17 2q5-3 9 3 3-6 9-5M7-8q4-2 6.5 2 2.5-4 6.5-3"
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Positioned>
  );
}
