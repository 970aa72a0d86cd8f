import { StyleSheet } from "react-native";

import { Stack } from "#components/containers/Stack";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { spacing } from "#styles/tokens";

/** The placeholder of an attachment that is loading or unavailable. */
export function AttachmentPlaceholder({ icon, text, style, children }) {
  return (
    <Stack gap="xs" style={[styles.placeholder, style]}>
      <Icon icon={icon} color="secondaryText" style={styles.icon} />
      <AppText variant="bodySmall" color="secondaryText" align="center">
        {text}
      </AppText>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: "center", padding: spacing.md },
  icon: { alignSelf: "center" },
});
