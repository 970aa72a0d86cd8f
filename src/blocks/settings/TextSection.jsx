import { StyleSheet } from "react-native";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { IconTile } from "#components/icons/IconTile";
import { AppText } from "#components/texts/AppText";

export function TextSection({ icon, title, paragraphs }) {
  return (
    <Card>
      <Stack>
        <Row gap="md">
          <IconTile icon={icon} />
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
        </Row>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} color="secondaryText">
            {paragraph}
          </AppText>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
