import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";

export function ScreenTitle({ title, subtitle, action, style }) {
  return (
    <Stack gap="xs" style={style}>
      <Row>
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      {subtitle ? <AppText color="secondaryText">{subtitle}</AppText> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
