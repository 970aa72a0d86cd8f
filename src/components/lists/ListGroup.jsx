import { Children, createContext, Fragment, useContext } from "react";
import { StyleSheet } from "react-native";

import { Card } from "#components/containers/Card";
import { Divider } from "#components/containers/Divider";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { spacing } from "#styles/tokens";

const ListGroupContext = createContext(false);

/** Returns a row's layout style, which has padding only inside a ListGroup. */
export function useListRowStyle() {
  const isInGroup = useContext(ListGroupContext);
  return [styles.row, isInGroup && styles.groupedRow];
}

/** A card of rows with dividers, an optional `title` above and `footer` text below. */
export function ListGroup({ title, footer, children }) {
  return (
    <Stack gap="sm">
      {title ? (
        <AppText
          role="heading"
          variant="labelStrong"
          color="secondaryText"
          style={styles.outerText}
        >
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        <ListGroupContext value={true}>
          {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 ? <Divider style={styles.divider} /> : null}
              {row}
            </Fragment>
          ))}
        </ListGroupContext>
      </Card>
      {footer ? (
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.outerText}
        >
          {footer}
        </AppText>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  outerText: { paddingHorizontal: spacing.xs },
  card: { padding: 0 },
  divider: { marginHorizontal: spacing.lg },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  groupedRow: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
