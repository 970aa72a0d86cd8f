import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { useCurrentUser } from "#hooks/app/useCurrentUser";

function ItemList({ title, items, icon, color }) {
  return (
    <Stack gap="sm">
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {items.map((item) => (
        <Row key={item} align="flex-start">
          <Icon icon={icon} color={color} size={18} />
          <AppText variant="bodySmall" style={styles.item}>
            {item}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
}

/** Names what deleting the account removes and keeps, for the user's role. */
export function DeletionSummary() {
  const { t } = useTranslation("account");
  const { role } = useCurrentUser();
  const items = t(`deletion.items.${role}`, { returnObjects: true });

  return (
    <Card>
      <Stack gap="lg">
        <ItemList
          title={t("deletion.removed")}
          items={items.removed}
          icon={X}
          color="danger"
        />
        <ItemList
          title={t("deletion.kept")}
          items={items.kept}
          icon={Check}
          color="secondaryText"
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1 },
});
