import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { GoalList } from "#blocks/goals/GoalList";
import { ProgressUnshareNotice } from "#blocks/progress/ProgressUnshareNotice";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { canOpenGoal } from "#domain/goals/goal";
import { useCollection } from "#hooks/collections/useCollection";

/** A client's goals inside a card. Each opens its editor. */
export function OwnGoalList() {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const { data: goals, status, retry } = useCollection("goals");
  const openGoal = (goalId) => navigation.navigate(ROUTES.GOAL, { goalId });

  return (
    <LoadState isInline status={status} onRetry={retry}>
      <Stack gap="lg">
        <ProgressUnshareNotice />
        <GoalList
          goals={goals}
          emptyMessage={t("empty")}
          onGoalPress={({ id }) => openGoal(id)}
        />
        {canOpenGoal(goals) ? (
          <Button
            label={t("add")}
            icon={Plus}
            variant="secondary"
            onPress={() => openGoal(null)}
          />
        ) : (
          <AppText variant="bodySmall" color="secondaryText">
            {t("limit")}
          </AppText>
        )}
      </Stack>
    </LoadState>
  );
}
