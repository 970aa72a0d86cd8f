import Flag from "lucide-react-native/icons/flag-triangle-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PrivacySwitch } from "#blocks/consent/PrivacySwitch";
import { FormTextField } from "#blocks/forms/FormTextField";
import { InsightCard } from "#blocks/insights/InsightCard";
import { RatingScale } from "#components/inputs/RatingScale";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import {
  canOpenGoal,
  MAX_GOAL_LENGTH,
  MAX_GOAL_RATING,
} from "#domain/goals/goal";
import { useCollection } from "#hooks/collections/useCollection";

/** The fields of a useGoalForm. `goal` is null for a new one. */
export function GoalFields({ form, goal }) {
  const { t } = useTranslation("goals");
  const { data: goals } = useCollection("goals");
  const mustStayReached = Boolean(goal?.reachedOn) && !canOpenGoal(goals);

  return (
    <>
      <FormTextField
        form={form}
        name="text"
        label={t("editor.text")}
        hint={goal ? undefined : t("editor.example")}
        multiline
        characterLimit={MAX_GOAL_LENGTH}
        autoFocus={!goal}
        style={styles.text}
      />
      <InsightCard title={t("editor.rating")}>
        <form.Field name="rating">
          {({ state, handleChange }) => (
            <RatingScale
              label={t("editor.rating")}
              maximum={MAX_GOAL_RATING}
              minimumLabel={t("editor.minimum")}
              maximumLabel={t("editor.maximum")}
              getRatingLabel={(rating) => t("rating", { rating })}
              value={state.value}
              onChange={handleChange}
            />
          )}
        </form.Field>
      </InsightCard>
      <ListGroup>
        {goal && (
          <form.Field name="isReached">
            {({ state, handleChange }) => (
              <SwitchRow
                icon={Flag}
                label={t("editor.reached")}
                description={mustStayReached ? t("limit") : undefined}
                value={state.value}
                isDisabled={mustStayReached}
                onChange={handleChange}
              />
            )}
          </form.Field>
        )}
        <form.Field name="isPrivate">
          {({ state, handleChange }) => (
            <PrivacySwitch isPrivate={state.value} onChange={handleChange} />
          )}
        </form.Field>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 72 },
});
