import { useEffect, useRef } from "react";

import { getSearchableText } from "#domain/journal/registrationSearch";
import { useClock } from "#hooks/app/useClock";
import { forEachInTimeSlices } from "#services/app/forEachInTimeSlices";

/**
 * Returns a search field's `onFocus`. It fills the cache of searchable texts while
 * the keyboard opens, which the first keystroke would otherwise wait for.
 */
export function useSearchWarmUp(registrations) {
  const clock = useClock();
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return function handleFocus() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    forEachInTimeSlices(registrations, getSearchableText, { clock, signal });
  };
}
