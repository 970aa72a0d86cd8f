import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "#components/inputs/Chip";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { countActivityUses } from "#domain/activities/activities";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";
import { useRegistrationsSnapshot } from "#hooks/journal/useRegistrationsSnapshot";

const ALL_ACTIVITIES = "";

function ActivityOptionSheet({ value, onChange, onClose }) {
  const { t } = useTranslation("activities");
  const { getActivityLabel } = useActivityLabels();
  const countsByKey = countActivityUses(useRegistrationsSnapshot());
  const options = Object.keys(countsByKey)
    .sort((a, b) => countsByKey[b] - countsByKey[a])
    .map((key) => ({ value: key, label: getActivityLabel(key) }));

  return (
    <OptionSheet
      isVisible
      title={t("filter.label")}
      options={[{ value: ALL_ACTIVITIES, label: t("filter.all") }, ...options]}
      value={value ?? ALL_ACTIVITIES}
      onChange={(key) => onChange(key === ALL_ACTIVITIES ? null : key)}
      onClose={onClose}
    />
  );
}

/** A chip that selects one of the activities in the client's journal, or null. */
export function ActivityFilter({ value, onChange }) {
  const { t } = useTranslation("activities");
  const { getActivityLabel, getActivityIcon } = useActivityLabels();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Chip
        label={value ? getActivityLabel(value) : t("filter.label")}
        icon={getActivityIcon(value)}
        isSelected={value !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <ActivityOptionSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
