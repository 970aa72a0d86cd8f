import { union } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ClientInsights } from "#blocks/clientDetail/ClientInsights";
import { ClientOverview } from "#blocks/clientDetail/ClientOverview";
import { ClientRegistrations } from "#blocks/clientDetail/ClientRegistrations";
import { AssignedTaskList } from "#blocks/tasks/AssignedTaskList";
import { HideableView } from "#components/containers/HideableView";
import { ScrollingSection } from "#components/containers/ScrollingSection";
import { SegmentedControl } from "#components/inputs/SegmentedControl";
import { spacing } from "#styles/tokens";

function ClientTasks(listProps) {
  return (
    <ScrollingSection>
      <AssignedTaskList {...listProps} />
    </ScrollingSection>
  );
}

const SECTIONS = {
  overview: ClientOverview,
  registrations: ClientRegistrations,
  insights: ClientInsights,
  tasks: ClientTasks,
};

/**
 * A therapist's view of an active `connection`; `isPreview` leaves out their
 * actions. A section loads when it is first opened, and then stays mounted, so
 * returning to it reads nothing.
 */
export function ClientDetail({ connection, isPreview = false }) {
  const { t } = useTranslation("clientDetail");
  const [sectionName, setSectionName] = useState("overview");
  const [mountedNames, setMountedNames] = useState([sectionName]);

  function openSection(name) {
    setSectionName(name);
    setMountedNames(union(mountedNames, [name]));
  }

  function renderSection(name) {
    const Section = SECTIONS[name];
    return (
      <HideableView
        key={name}
        isHidden={name !== sectionName}
        style={styles.section}
      >
        <Section connection={connection} isPreview={isPreview} />
      </HideableView>
    );
  }

  return (
    <>
      <SegmentedControl
        label={t("sectionsLabel")}
        options={Object.keys(SECTIONS).map((name) => ({
          value: name,
          label: t(`sections.${name}`),
        }))}
        value={sectionName}
        onChange={openSection}
        style={styles.sections}
      />
      {mountedNames.map(renderSection)}
    </>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  sections: {
    marginBottom: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
  },
});
