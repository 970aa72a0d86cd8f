import { ArtworkFrame } from "#components/illustrations/ArtworkFrame";
import { sceneSubjects } from "#components/illustrations/sceneSubjects";
import { Sky, Sun } from "#components/illustrations/shapes/skyShapes";
import { Wave } from "#components/illustrations/shapes/Wave";
import { radii } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const CANVAS = { width: 160, height: 160 };

/**
 * The round seascape of an empty or error state. `name` is journal, insights,
 * library, tasks, chat, sessions, people, search, offline or error.
 */
export function SceneIllustration({ name, size = 160 }) {
  const { artwork: palette, borderWidth } = useTheme();
  const Subject = sceneSubjects[name];
  const waveProps = { canvas: CANVAS, outline: palette.outline };
  const frameStyle = {
    width: size,
    borderRadius: radii.pill,
    borderColor: palette.outline,
    borderWidth: palette.outline ? borderWidth : 0,
  };

  return (
    <ArtworkFrame canvas={CANVAS} height={size} style={frameStyle}>
      <Sky canvas={CANVAS} palette={palette} horizonY={110} />
      <Sun palette={palette} x={119} y={42} radius={13} />
      <Wave
        {...waveProps}
        x={20}
        y={100}
        wavelength={120}
        depth={8}
        fill={palette.waves[0]}
      />
      <Subject palette={palette} />
      <Wave
        {...waveProps}
        x={92}
        y={115}
        wavelength={150}
        depth={7}
        fill={palette.waves[1]}
      />
      <Wave
        {...waveProps}
        x={40}
        y={132}
        wavelength={140}
        depth={9}
        fill={palette.waves[2]}
      />
    </ArtworkFrame>
  );
}
