import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ClientInsights } from "#blocks/connections/ClientInsights";
import { ClientOverview } from "#blocks/connections/ClientOverview";
import { ClientRegistrations } from "#blocks/connections/ClientRegistrations";
import { ScrollingSection } from "#blocks/connections/ScrollingSection";
import { AssignedTaskList } from "#blocks/tasks/AssignedTaskList";
import { SegmentedControl } from "#components/inputs/SegmentedControl";
import { spacing } from "#styles/tokens";

function ClientTasks({ connection }) {
  return (
    <ScrollingSection>
      <AssignedTaskList connection={connection} />
    </ScrollingSection>
  );
}

const SECTIONS = {
  overview: ClientOverview,
  registrations: ClientRegistrations,
  insights: ClientInsights,
  tasks: ClientTasks,
};

/** A therapist's view of an active `connection`. Only the open section loads data. */
export function ClientDetail({ connection }) {
  const { t } = useTranslation("connections");
  const [sectionName, setSectionName] = useState("overview");
  const Section = SECTIONS[sectionName];

  return (
    <>
      <SegmentedControl
        label={t("detail.sectionsLabel")}
        options={Object.keys(SECTIONS).map((name) => ({
          value: name,
          label: t(`detail.sections.${name}`),
        }))}
        value={sectionName}
        onChange={setSectionName}
        style={styles.sections}
      />
      <Section connection={connection} />
    </>
  );
}

const styles = StyleSheet.create({
  sections: {
    marginBottom: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
  },
});
