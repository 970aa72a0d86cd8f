import { View } from "react-native";

import { spacing } from "#styles/tokens";

/** A column. `gap` is a key of `spacing`; `align` is a flexbox value. */
export function Stack({ gap = "md", align, style, ...viewProps }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, style]}
      {...viewProps}
    />
  );
}
