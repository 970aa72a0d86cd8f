import { memo } from "react";

import { ArtworkFrame } from "#components/illustrations/ArtworkFrame";
import { PaperBoat } from "#components/illustrations/shapes/seaShapes";
import { Sky, Sun } from "#components/illustrations/shapes/skyShapes";
import { Wave } from "#components/illustrations/shapes/Wave";
import { useTheme } from "#styles/useTheme";

const CANVAS = { width: 360, height: 84 };

/** A strip of sea for the top of a card. Its nearest wave is the card's surface. */
export const HorizonIllustration = memo(function HorizonIllustration({
  style,
}) {
  const { artwork: palette, colors } = useTheme();
  const [farColor, middleColor] = palette.waves;
  const waveProps = { canvas: CANVAS, outline: palette.outline };

  return (
    <ArtworkFrame canvas={CANVAS} height={CANVAS.height} style={style}>
      <Sky canvas={CANVAS} palette={palette} horizonY={48} />
      <Sun palette={palette} x={276} y={42} radius={20} />
      <Wave
        {...waveProps}
        x={316}
        y={44}
        wavelength={230}
        depth={7}
        fill={farColor}
      />
      <PaperBoat palette={palette} x={84} y={55} scale={0.6} angle={-5} />
      <Wave
        {...waveProps}
        x={134}
        y={55}
        wavelength={200}
        depth={9}
        fill={middleColor}
      />
      <Wave
        {...waveProps}
        x={30}
        y={68}
        wavelength={260}
        depth={10}
        fill={colors.surface}
      />
    </ArtworkFrame>
  );
});
