import { compact } from "es-toolkit";

import { getRegistrationDate } from "#domain/journal/registration";
import { createSearchPredicates } from "#domain/journal/registrationSearch";

/** `startDate` and `endDate` are inclusive. `activity` is a key. */
export const EMPTY_FILTERS = {
  searchText: "",
  type: null,
  activity: null,
  startDate: null,
  endDate: null,
};

function isInDateRange(registration, { startDate, endDate }) {
  const date = getRegistrationDate(registration);
  return (!startDate || date >= startDate) && (!endDate || date <= endDate);
}

export function hasActiveFilters({ searchText, ...otherFilters }) {
  return searchText.trim() !== "" || Object.values(otherFilters).some(Boolean);
}

/**
 * Returns the registrations that pass every filter and have every search term.
 * `labels` is `{ getFeelingLabel, getActivityLabel }`.
 */
export function filterRegistrations(registrations, filters, labels) {
  const { searchText, type, activity, startDate, endDate } = filters;
  const predicates = compact([
    type && ((registration) => registration.type === type),
    activity && ((registration) => registration.activities.includes(activity)),
    (startDate || endDate) &&
      ((registration) => isInDateRange(registration, filters)),
    ...createSearchPredicates(searchText, labels),
  ]);
  return predicates.reduce(
    (matches, predicate) => matches.filter(predicate),
    registrations,
  );
}
