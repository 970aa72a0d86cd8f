import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { Chip } from "#components/inputs/Chip";
import { ChipGroup } from "#components/inputs/ChipGroup";
import { AppText } from "#components/texts/AppText";
import { LiveText } from "#components/texts/LiveText";
import { useFormatters } from "#hooks/locale/useFormatters";

const SORT_ORDERS = ["name", "activity"];

function LastActivityStatus({ query }) {
  const { t } = useTranslation("connections");
  const { formatInstant } = useFormatters();
  const status = query.isFetching ? "pending" : query.status;

  return (
    <Row gap="md">
      <LiveText
        variant="caption"
        color={status === "error" ? "danger" : "secondaryText"}
        style={styles.fill}
      >
        {t(`clients.order.${status}`, {
          time: formatInstant(query.dataUpdatedAt),
        })}
      </LiveText>
      <LinkButton
        label={t("clients.refresh")}
        onPress={() => query.refetch({ cancelRefetch: false })}
      />
    </Row>
  );
}

export function ClientSortControl({ sortOrder, onChange, lastActivityQuery }) {
  const { t } = useTranslation("connections");

  return (
    <View>
      <Row>
        <AppText aria-hidden variant="label" color="secondaryText">
          {t("clients.sortLabel")}
        </AppText>
        <ChipGroup label={t("clients.sortLabel")} style={styles.fill}>
          {SORT_ORDERS.map((order) => (
            <Chip
              key={order}
              label={t(`clients.sort.${order}`)}
              isSelected={order === sortOrder}
              onPress={() => onChange(order)}
            />
          ))}
        </ChipGroup>
      </Row>
      {sortOrder === "activity" && (
        <LastActivityStatus query={lastActivityQuery} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
