import { memo } from "react";

import { ArtworkFrame } from "#components/illustrations/ArtworkFrame";
import {
  BoatPair,
  Kite,
  Lighthouse,
  PaperBoat,
  Sailboat,
  Seedling,
  StackedStones,
} from "#components/illustrations/shapes/seaShapes";
import {
  Birds,
  Cloud,
  Moon,
  Sky,
  Star,
  Sun,
} from "#components/illustrations/shapes/skyShapes";
import { Wave } from "#components/illustrations/shapes/Wave";
import { useTheme } from "#styles/useTheme";

const CANVAS = { width: 360, height: 160 };
const CENTER_X = CANVAS.width / 2;
const STAR_XS = [24, 66, 108, 252, 294, 336];

const CATEGORY_SUBJECTS = {
  "low-mood": PaperBoat,
  anxiety: Sailboat,
  stress: StackedStones,
  sleep: PaperBoat,
  "thinking-patterns": Kite,
  relationships: BoatPair,
  habits: Seedling,
  "getting-help": Lighthouse,
};

const LEHMER_MULTIPLIER = 48271;
const LEHMER_MODULUS = 2 ** 31 - 1;

/** Returns `getRandom(min, max)`, whose sequence depends only on `seed`. */
function createRandomGenerator(seed) {
  let state = 1;
  function advanceState(increment) {
    state = ((state + increment) * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  }
  for (const character of String(seed)) {
    advanceState(character.codePointAt(0));
  }
  return (min, max) => min + advanceState(0) * (max - min);
}

/**
 * A seascape with the palette and subject of an article `category`, composed
 * from `seed` (the article's id). It fills its parent's width and crops to the
 * centre, so it also works as a square thumbnail.
 */
export const ArticleCover = memo(function ArticleCover({
  category,
  seed,
  height = 120,
  style,
}) {
  const { covers, artwork } = useTheme();
  const palette = { ...artwork, ...covers[category] };
  const Subject = CATEGORY_SUBJECTS[category] ?? PaperBoat;
  const getRandom = createRandomGenerator(seed);
  const direction = getRandom(0, 1) < 0.5 ? -1 : 1;
  const subjectX = CENTER_X + direction * getRandom(8, 32);
  const sunX = subjectX - direction * getRandom(62, 100);
  const waveProps = { canvas: CANVAS, outline: palette.outline };

  return (
    <ArtworkFrame canvas={CANVAS} height={height} style={style}>
      <Sky canvas={CANVAS} palette={palette} horizonY={100} />
      {category === "sleep" ? (
        <>
          <Moon
            palette={palette}
            x={CENTER_X - direction * getRandom(30, 46)}
            y={getRandom(50, 60)}
            radius={getRandom(16, 23)}
          />
          {STAR_XS.map((x) => (
            <Star
              key={x}
              color={palette.sun}
              x={x}
              y={getRandom(30, 78)}
              scale={getRandom(0.4, 1)}
            />
          ))}
        </>
      ) : (
        <>
          <Sun
            palette={palette}
            x={sunX}
            y={getRandom(60, 94)}
            radius={getRandom(19, 32)}
          />
          <Cloud
            palette={palette}
            x={CENTER_X + direction * getRandom(100, 150)}
            y={getRandom(56, 76)}
            scale={getRandom(0.7, 1.1)}
          />
          <Birds
            color={palette.accent}
            x={CENTER_X - direction * getRandom(115, 150)}
            y={getRandom(42, 62)}
            scale={0.8}
          />
        </>
      )}
      <Wave
        {...waveProps}
        x={getRandom(0, 360)}
        y={getRandom(86, 94)}
        wavelength={getRandom(170, 330)}
        depth={getRandom(8, 16)}
        fill={palette.waves[0]}
      />
      <Subject
        palette={palette}
        x={subjectX}
        y={104}
        scale={getRandom(0.85, 1)}
      />
      <Wave
        {...waveProps}
        x={subjectX + getRandom(-14, 14)}
        y={104}
        wavelength={getRandom(240, 360)}
        depth={getRandom(8, 14)}
        fill={palette.waves[1]}
      />
      <Wave
        {...waveProps}
        x={getRandom(0, 360)}
        y={121}
        wavelength={getRandom(180, 320)}
        depth={getRandom(8, 16)}
        fill={palette.waves[2]}
      />
    </ArtworkFrame>
  );
});
