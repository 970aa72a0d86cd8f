import { useTranslation } from "react-i18next";

import { createId } from "#domain/common/ids";
import { createValuesFromTemplate } from "#domain/tasks/homework";
import { STARTERS } from "#domain/tasks/starters";
import { useClock } from "#hooks/app/useClock";

/** Returns a function that maps a key of STARTERS to the values of a new task. */
export function useStarterValues() {
  const { t } = useTranslation("tasks");
  const clock = useClock();

  return function createStarterValues(name) {
    const { steps = [], ...texts } = t(`starters.${name}`, {
      returnObjects: true,
    });
    const template = {
      ...STARTERS[name],
      ...texts,
      steps: steps.map((text) => ({ id: createId(), text })),
    };
    return createValuesFromTemplate(template, clock.getInstant());
  };
}
