import { compact } from "es-toolkit";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PhoneCallButton } from "#blocks/crisis/PhoneCallButton";
import { SectionTitle } from "#blocks/safetyPlan/SectionTitle";
import { Card } from "#components/containers/Card";
import { Divider } from "#components/containers/Divider";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { groupItemsBySection } from "#domain/safetyPlan/safetyPlan";

function PlanItem({ item: { text, phone }, hasCallButton }) {
  const { t } = useTranslation("safetyPlan");

  if (phone && hasCallButton) {
    return (
      <PhoneCallButton
        title={t("crisis:call", { name: text })}
        phoneNumber={phone}
        variant="secondary"
      />
    );
  }
  return (
    <Row align="flex-start">
      <AppText aria-hidden color="primary">
        •
      </AppText>
      <AppText style={styles.text}>{compact([text, phone]).join("\n")}</AppText>
    </Row>
  );
}

/** The sections that have `items`, read-only. */
export function SafetyPlanCard({ items, hasCallButtons = false }) {
  const groups = groupItemsBySection(items).filter(
    (group) => group.items.length > 0,
  );

  return (
    <Card>
      <Stack gap="lg">
        {groups.map((group, index) => (
          <Fragment key={group.section}>
            {index > 0 && <Divider />}
            <Stack gap="sm">
              <SectionTitle section={group.section} />
              {group.items.map((item) => (
                <PlanItem
                  key={item.id}
                  item={item}
                  hasCallButton={hasCallButtons}
                />
              ))}
            </Stack>
          </Fragment>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
