import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { getExerciseRoute } from "#domain/library/articleExercises";
import { useToday } from "#hooks/app/useClock";

/** Starts an article's `exercise`, if it has one. Its routes are a client's. */
export function ArticleExerciseButton({ exercise }) {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const route = getExerciseRoute(exercise, useToday());

  if (!route) {
    return null;
  }
  return (
    <Button
      label={t(`exercises.${exercise}`)}
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  );
}
