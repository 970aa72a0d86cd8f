import { View } from "react-native";
import { Circle, Rect, Svg } from "react-native-svg";

import { Wave } from "#components/illustrations/Wave";
import { useTheme } from "#styles/useTheme";

const CANVAS = { width: 360, height: 160 };

/** A seascape in the palette of an article `category`. It fills its parent's width. */
export function ArticleCover({ category, height = 120, style }) {
  const { covers, artwork } = useTheme();
  const palette = covers[category] ?? artwork;

  return (
    <View aria-hidden style={[{ height, overflow: "hidden" }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 160"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect {...CANVAS} fill={palette.sky[0]} />
        <Circle cx={180} cy={80} r={32} fill={palette.sun} />
        {palette.waves.map((fill, index) => (
          <Wave
            key={index}
            canvas={CANVAS}
            x={index * 70}
            y={84 + index * 18}
            wavelength={220}
            depth={14}
            fill={fill}
            outline={palette.outline}
          />
        ))}
      </Svg>
    </View>
  );
}
