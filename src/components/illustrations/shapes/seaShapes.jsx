import { Ellipse, Path, Rect } from "react-native-svg";

import { Positioned } from "#components/illustrations/shapes/Positioned";
import { Stroke } from "#components/illustrations/shapes/Stroke";

// The origin of each shape is the centre of its waterline.

export function PaperBoat({ palette, sailColor = palette.paper, ...position }) {
  return (
    <Positioned {...position}>
      <Path d="M-36-20h72L0-4z" fill={palette.paperShade} />
      <Path d="M0-44 22-12h-44z" fill={sailColor} />
      <Path d="M0-44 22-12H0z" fill={palette.accent} opacity={0.2} />
      <Path d="M-36-20 0-13l36-7L20 6h-40z" fill={palette.paper} />
      <Path d="M0-13 36-20 20 6z" fill={palette.accent} opacity={0.3} />
      <Path d="M0-13 20 6h-40z" fill={palette.accent} opacity={0.12} />
    </Positioned>
  );
}

export function Lighthouse({ palette, ...position }) {
  return (
    <Positioned {...position}>
      <Path d="M-14 14-8-50H8l6 64z" fill={palette.paper} />
      <Path
        d="M-9.1-38H9.1l1 11h-20.2zM-11.2-16h22.4l1 11h-24.4z"
        fill={palette.accent}
      />
      <Path d="M3-50h5l6 64H6z" fill={palette.ink} opacity={0.12} />
      <Rect x={-6} y={-63} width={12} height={12} fill={palette.sun} />
      <Rect
        x={-12}
        y={-53}
        width={24}
        height={4}
        rx={2}
        fill={palette.accent}
      />
      <Path d="M-10-62 0-72l10 10z" fill={palette.accent} />
    </Positioned>
  );
}

export function Sailboat({ palette, ...position }) {
  return (
    <Positioned {...position}>
      <Path d="M-1-66c-4 20-13 38-26 53h26z" fill={palette.paper} />
      <Path d="M3-58c13 12 20 27 20 45H3z" fill={palette.accent} />
      <Path d="M-30-9h59L18 8h-39z" fill={palette.paper} />
      <Path d="M-30-9h59l-2 3h-55.4z" fill={palette.accent} />
    </Positioned>
  );
}

export function StackedStones({ palette, ...position }) {
  return (
    <Positioned {...position}>
      <Ellipse cy={-2} rx={28} ry={14} fill={palette.accent} />
      <Ellipse
        cx={2}
        cy={-24}
        rx={20}
        ry={9}
        fill={palette.accent}
        opacity={0.65}
      />
      <Ellipse cx={-1} cy={-39.5} rx={14} ry={7} fill={palette.accent} />
      <Ellipse
        cx={1}
        cy={-51}
        rx={8}
        ry={5}
        fill={palette.accent}
        opacity={0.65}
      />
    </Positioned>
  );
}

export function Seedling({ palette, ...position }) {
  return (
    <Positioned {...position}>
      <Path
        d="M0-18c-17 2-27-8-28-22 16-1 27 6 28 22z"
        fill={palette.accent}
        opacity={0.65}
      />
      <Path
        d="M1-30c-1-19 11-30 30-30 1 18-11 31-30 30z"
        fill={palette.accent}
      />
      <Stroke
        d="M1 14C-1-6-3-24 6-36M0-16l-13-13"
        color={palette.accent}
        width={3}
      />
    </Positioned>
  );
}

export function Kite({ palette, ...position }) {
  return (
    <Positioned {...position}>
      <Stroke
        d="M-2-28c-14 12 8 18-6 30s-10 10-10 18"
        color={palette.accent}
        width={1.5}
      />
      <Path d="M12-74 25-51-2-28-10-62z" fill={palette.paper} />
      <Path d="M12-74 25-51 7-56.8zM7-56.8-2-28-10-62z" fill={palette.accent} />
    </Positioned>
  );
}

export function BoatPair({ palette, ...position }) {
  return (
    <Positioned {...position}>
      <PaperBoat
        palette={palette}
        x={35}
        y={-2}
        scale={0.62}
        angle={5}
        sailColor={palette.accent}
      />
      <PaperBoat palette={palette} x={-28} y={0} scale={0.85} angle={-4} />
    </Positioned>
  );
}
