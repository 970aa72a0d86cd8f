import { StyleSheet } from "react-native";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";

/** A titled list of `statements`, each `{ icon, text, isStrong }`. */
export function StatementCard({ title, statements, iconColor = "primary" }) {
  return (
    <Card>
      <Stack>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {statements.map(({ icon, text, isStrong }) => (
          <Row key={text} gap="md" align="flex-start">
            <Icon icon={icon} color={iconColor} />
            <AppText
              variant={isStrong ? "labelStrong" : "bodySmall"}
              style={styles.text}
            >
              {text}
            </AppText>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
