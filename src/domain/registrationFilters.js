import { memoize } from "es-toolkit";

import { getRegistrationDate } from "#domain/registration";
import { normalizeSearchText } from "#domain/text";

/** `startDate` and `endDate` are inclusive. */
export const EMPTY_FILTERS = {
  searchText: "",
  type: null,
  startDate: null,
  endDate: null,
};

// Keyboards differ in the quotation marks they type, so those separate terms.
const TERM_SEPARATOR = /[\s'‘’"“”]+/;

const getSearchableText = memoize(
  ({ text, situation, thoughtRecord }) =>
    normalizeSearchText(
      [
        text,
        situation,
        thoughtRecord?.evidenceFor,
        thoughtRecord?.evidenceAgainst,
        thoughtRecord?.balancedThought,
      ].join(" "),
    ),
  { cache: new WeakMap() },
);

function createSearchPredicate(searchText, getFeelingLabel) {
  const terms = normalizeSearchText(searchText)
    .split(TERM_SEPARATOR)
    .filter(Boolean);
  const getSearchableLabel = memoize((feeling) =>
    normalizeSearchText(getFeelingLabel(feeling)),
  );
  return (registration) =>
    terms.every(
      (term) =>
        getSearchableText(registration).includes(term) ||
        registration.feelings.some((feeling) =>
          getSearchableLabel(feeling).includes(term),
        ),
    );
}

function isInDateRange(registration, { startDate, endDate }) {
  if (!startDate && !endDate) {
    return true;
  }
  const date = getRegistrationDate(registration);
  return (!startDate || date >= startDate) && (!endDate || date <= endDate);
}

export function hasActiveFilters({ searchText, type, startDate, endDate }) {
  return Boolean(searchText.trim() || type || startDate || endDate);
}

/**
 * Returns the registrations that pass every filter. Each search term must occur
 * in a text field or in a feeling's label, whatever its case and accents.
 */
export function filterRegistrations(registrations, filters, getFeelingLabel) {
  const { searchText, type } = filters;
  const matchesSearch = createSearchPredicate(searchText, getFeelingLabel);
  return registrations.filter(
    (registration) =>
      (!type || registration.type === type) &&
      isInDateRange(registration, filters) &&
      matchesSearch(registration),
  );
}
