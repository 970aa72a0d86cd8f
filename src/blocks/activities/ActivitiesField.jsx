import { useNavigation } from "@react-navigation/native";
import { useField } from "@tanstack/react-form";
import { union, uniq, xor } from "es-toolkit";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActivityNameSheet } from "#blocks/activities/ActivityNameSheet";
import { Chip } from "#components/inputs/Chip";
import { ChipGroup } from "#components/inputs/ChipGroup";
import { Field } from "#components/inputs/Field";
import { ROUTES } from "#constants/routes";
import { useSuggestedActivities } from "#hooks/activities/useActivities";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";

const INITIAL_CHIP_COUNT = 4;

/** Edits the `activities` of `form`. With `isCompact`, "More" reveals the actions. */
export function ActivitiesField({ form, isCompact = false }) {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const { getActivityLabel, getActivityIcon } = useActivityLabels();
  const { state, handleChange } = useField({ form, name: "activities" });
  const [issue] = state.meta.errors;
  const suggestions = useSuggestedActivities();
  // Retained, so that a deselected hidden activity can be selected again.
  const [initialKeys] = useState(state.value);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = uniq([
    ...(isExpanded ? suggestions : suggestions.slice(0, INITIAL_CHIP_COUNT)),
    ...initialKeys,
    ...state.value,
  ]);
  const hasMore = union(options, suggestions).length > options.length;
  const toggleActivity = (key) => handleChange((keys) => xor(keys, [key]));

  return (
    <Field label={t("title")} error={issue && t(issue.message)}>
      <ChipGroup label={t("title")}>
        {options.map((key) => (
          <Chip
            key={key}
            label={getActivityLabel(key)}
            icon={getActivityIcon(key)}
            isSelected={state.value.includes(key)}
            onPress={() => toggleActivity(key)}
          />
        ))}
        {hasMore && (
          <Chip
            label={t("journal:editor.more")}
            accessibilityLabel={t("more")}
            icon={ChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {!(isCompact && hasMore) && (
          <>
            <Chip
              label={t("add")}
              icon={Plus}
              onPress={() => setIsSheetVisible(true)}
            />
            <Chip
              label={t("edit")}
              icon={Pencil}
              onPress={() => navigation.navigate(ROUTES.ACTIVITIES)}
            />
          </>
        )}
      </ChipGroup>
      {isSheetVisible && (
        <ActivityNameSheet
          onSave={({ id }) => toggleActivity(id)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Field>
  );
}
