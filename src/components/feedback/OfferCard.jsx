import { StyleSheet } from "react-native";

import { Button } from "#components/buttons/Button";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { ListRow } from "#components/lists/ListRow";

/** Offers a setting. `accept` and `decline` hold the props of its two Buttons. */
export function OfferCard({ icon, title, message, accept, decline, children }) {
  return (
    <Card>
      <Stack>
        <ListRow icon={icon} label={title} description={message} />
        {children}
        <Row wrap>
          <Button {...accept} variant="secondary" style={styles.button} />
          <Button {...decline} variant="text" style={styles.button} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
