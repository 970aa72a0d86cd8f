import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { AttemptRow } from "#blocks/attempts/AttemptRow";
import { ResultChart } from "#blocks/attempts/ResultChart";
import { LinkButton } from "#components/buttons/LinkButton";
import { Divider } from "#components/containers/Divider";
import { Stack } from "#components/containers/Stack";
import { listAttempts, listResults } from "#domain/attempts/results";
import { useShownItems } from "#hooks/query/useShownItems";

/**
 * The chart and the answers in the `occurrences` of `task`, for both roles.
 * `rowProps` go to each AttemptRow.
 */
export function ExerciseResults({ task, occurrences, ...rowProps }) {
  const { t } = useTranslation("attempts");
  const attempts = listAttempts(occurrences);
  const results = listResults(attempts, task.kind);
  const { shownItems, hasMore, showMore } = useShownItems(
    [...attempts].reverse(),
  );

  if (attempts.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      {results.length > 0 && <ResultChart results={results} />}
      {shownItems.map((attempt) => (
        <Fragment key={attempt.id}>
          <Divider />
          <AttemptRow attempt={attempt} {...rowProps} />
        </Fragment>
      ))}
      {hasMore && (
        <LinkButton
          label={t("results.showMore")}
          accessibilityLabel={t("results.showMoreLabel", { title: task.title })}
          onPress={showMore}
        />
      )}
    </Stack>
  );
}
