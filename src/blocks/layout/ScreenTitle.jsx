import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { AppText } from "#components/texts/AppText";

export function ScreenTitle({ title, subtitle, action, style }) {
  return (
    <View style={style}>
      <Row>
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      {subtitle ? <AppText color="secondaryText">{subtitle}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps titles with and without a 44 pt action equally tall.
  title: { flex: 1, paddingVertical: 5 },
});
