import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { useTheme } from "#styles/useTheme";

const LOWERED_EYES = "M4.5 8.5q2.5 2 5-.5M14.5 8q2.5 2.5 5 .5";
const OPEN_EYES = "M7.5 7.2v2.2M16.5 7.2v2.2";
const SMILING_EYES = "M4.8 9q2.5-3.4 5 0M14.2 9q2.5-3.4 5 0";

/** The eyes and mouth of moods 1 to 10, on a 24 × 24 grid. */
const FACE_PATHS = [
  `${LOWERED_EYES}M7.5 18q4.5-5 9 0`,
  `${LOWERED_EYES}M7.5 17.4q4.5-3.4 9 0`,
  `${OPEN_EYES}M7.5 17.2q4.5-3.4 9 0`,
  `${OPEN_EYES}M7.5 16.6q4.5-1.7 9 0`,
  `${OPEN_EYES}M7.5 16h9`,
  `${OPEN_EYES}M7.5 15.5q4.5 2 9 0`,
  `${OPEN_EYES}M7 15q5 4 10 0`,
  `${OPEN_EYES}M6.5 14.4q5.5 6 11 0`,
  `${SMILING_EYES}M6.5 14.4q5.5 6.4 11 0`,
  `${SMILING_EYES}M6.5 13.6h11a5.5 5.5 0 0 1-11 0z`,
];

/** The decorative face of a `mood` from 1 to 10, to draw on its mood colour. */
export function MoodFace({ mood, size = 24, color = "onMood" }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={FACE_PATHS[Math.round(mood) - 1]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
