import { gatherLessons, listExercises } from "#domain/progress/lessons";

/**
 * Returns the `goals`, `responses`, `exercises` and `lessons` that a report's
 * `options` select from the records of useOwnProgress. `excludedCount` counts
 * the goals and responses that stay out because they are private.
 */
export function selectReportProgress(records, options, activityNames) {
  const { includesProgress, includesLessons, includesPrivate } = options;
  const isReportable = ({ isPrivate }) => includesPrivate || !isPrivate;
  const {
    goals = [],
    responses = [],
    seriesList = [],
  } = includesProgress ? records : {};
  const sections = {
    goals: goals.filter(isReportable),
    responses: responses.filter(isReportable),
    exercises: listExercises(seriesList),
  };
  const lessons = includesLessons
    ? gatherLessons(
        {
          ...records,
          registrations: records.registrations.filter(isReportable),
        },
        activityNames,
      )
    : null;

  return {
    ...sections,
    lessons,
    hasContent: Object.values({ ...sections, ...lessons }).some(
      (items) => items.length > 0,
    ),
    excludedCount: [...goals, ...responses].filter(
      (record) => !isReportable(record),
    ).length,
  };
}
