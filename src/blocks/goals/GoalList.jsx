import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment } from "react";

import { GoalSummary } from "#blocks/goals/GoalSummary";
import { Touchable } from "#components/buttons/Touchable";
import { Divider } from "#components/containers/Divider";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { sortGoals } from "#domain/goals/goal";

/** `goals` inside a card, for both roles. With `onGoalPress` each is a button. */
export function GoalList({ goals, emptyMessage, onGoalPress }) {
  if (goals.length === 0) {
    return <AppText color="secondaryText">{emptyMessage}</AppText>;
  }
  return (
    <Stack>
      {sortGoals(goals).map((goal, index) => (
        <Fragment key={goal.id}>
          {index > 0 && <Divider />}
          {onGoalPress ? (
            <Touchable onPress={() => onGoalPress(goal)}>
              <Row>
                <GoalSummary goal={goal} />
                <Icon icon={ChevronRight} color="inputBorder" size={18} />
              </Row>
            </Touchable>
          ) : (
            <Row accessible>
              <GoalSummary goal={goal} />
            </Row>
          )}
        </Fragment>
      ))}
    </Stack>
  );
}
