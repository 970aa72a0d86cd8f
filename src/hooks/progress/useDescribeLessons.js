import { useTranslation } from "react-i18next";

import { useDescribeAssociations } from "#hooks/insights/useDescribeAssociations";
import { useFormatters } from "#hooks/locale/useFormatters";

/**
 * Returns a function that turns a result of gatherLessons into its non-empty
 * groups `{ name, title, items }`. An item is `{ id, describe }`, and
 * `describe()` gives its `{ text, note? }`, so only shown items are translated.
 */
export function useDescribeLessons(activityNames) {
  const { t } = useTranslation("progress");
  const { formatDate } = useFormatters();
  const describeAssociations = useDescribeAssociations(activityNames);

  return function describeLessons(lessons) {
    const itemsByName = {
      thoughts: lessons.thoughts.map(({ id, text, date }) => ({
        id,
        describe: () => ({ text, note: formatDate(date) }),
      })),
      predictions: [
        ...lessons.predictions.map(({ id, prediction, outcome }) => ({
          id,
          describe: () => ({
            text: t("attempts:results.outcome", { text: outcome }),
            note: t("attempts:results.prediction", { text: prediction }),
          }),
        })),
        ...lessons.ratingFeedback.map(({ task, feedback }) => ({
          id: task.id,
          describe: () => ({
            text: t(`attempts:kinds.${task.kind}.feedback`, feedback),
            note: task.title,
          }),
        })),
      ],
      activities: describeAssociations(lessons.activities).map(
        ({ key, name, sentence }) => ({
          id: key,
          describe: () => ({ text: name, note: sentence }),
        }),
      ),
      warningSigns: lessons.warningSigns.map(({ id, text }) => ({
        id,
        describe: () => ({ text }),
      })),
    };
    return Object.entries(itemsByName)
      .filter(([, items]) => items.length > 0)
      .map(([name, items]) => ({
        name,
        title: t(`lessons.groups.${name}`),
        items,
      }));
  };
}
