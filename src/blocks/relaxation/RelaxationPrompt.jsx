import { StyleSheet } from "react-native";

import { Stack } from "#components/containers/Stack";
import { LiveText } from "#components/texts/LiveText";

/** The centre of a guided exercise. The screen reader speaks each `title`. */
export function RelaxationPrompt({ illustration, title, children }) {
  return (
    <Stack gap="xl" align="center" style={styles.prompt}>
      {illustration}
      <Stack align="center" style={styles.texts}>
        <LiveText variant="title" align="center">
          {title}
        </LiveText>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: "center" },
  // `minHeight` keeps the illustration still while the text changes.
  texts: { maxWidth: 340, minHeight: 180 },
});
