import { sortBy } from "es-toolkit";
import { useLocales } from "expo-localization";

import { localizeQuestionnaire } from "#domain/questionnaires/questionnaire";
import { useProfileValue } from "#hooks/account/useProfileValue";
import { useCollection } from "#hooks/collections/useCollection";
import { useLanguage } from "#hooks/locale/useLanguage";

/** A file can have a translation into a device language that the app lacks. */
function useLocalizedQuestionnaires(questionnaires) {
  const languages = [
    useProfileValue("appLanguage"),
    ...useLocales().map(({ languageCode }) => languageCode),
    useLanguage(),
  ];
  return sortBy(
    questionnaires.map((item) => localizeQuestionnaire(item, languages)),
    ["title"],
  );
}

/**
 * Returns the localised questionnaires, by title. An empty list is
 * "ready" only after the first pull.
 */
export function useQuestionnaires() {
  const { data, status, retry, firstPull } = useCollection("questionnaires");
  return {
    data: useLocalizedQuestionnaires(data),
    ...(status === "ready" && data.length === 0
      ? firstPull
      : { status, retry }),
  };
}
