import { StyleSheet, View } from "react-native";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Avatar } from "#components/labels/Avatar";
import { AppText } from "#components/texts/AppText";

/** The other member of a connection. `badge` is an element below `email`. */
export function MemberCard({
  name,
  description,
  email,
  badge,
  tone,
  children,
}) {
  return (
    <Card>
      <Stack>
        <Row gap="md" align="flex-start">
          <Avatar name={name} size={52} tone={tone} />
          <Stack gap="xs" style={styles.details}>
            <View>
              <AppText variant="heading">{name}</AppText>
              <AppText variant="bodySmall" color="secondaryText">
                {description}
              </AppText>
              <AppText selectable variant="bodySmall" color="secondaryText">
                {email}
              </AppText>
            </View>
            {badge}
          </Stack>
        </Row>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
});
