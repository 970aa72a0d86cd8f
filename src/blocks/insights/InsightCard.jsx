import { View } from "react-native";

import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";

export function InsightCard({ title, description, children }) {
  return (
    <Card>
      <Stack gap="lg">
        <View>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          {description ? (
            <AppText variant="bodySmall" color="secondaryText">
              {description}
            </AppText>
          ) : null}
        </View>
        {children}
      </Stack>
    </Card>
  );
}
