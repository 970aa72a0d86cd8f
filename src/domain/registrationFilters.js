import { compact, memoize } from "es-toolkit";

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

function createSearchPredicates(searchText, getFeelingLabel) {
  const terms = normalizeSearchText(searchText).split(TERM_SEPARATOR);
  return compact(terms).map((term) => {
    const matchesFeeling = memoize((feeling) =>
      normalizeSearchText(getFeelingLabel(feeling)).includes(term),
    );
    return (registration) =>
      getSearchableText(registration).includes(term) ||
      registration.feelings.some(matchesFeeling);
  });
}

function isInDateRange(registration, { startDate, endDate }) {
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
  const { searchText, type, startDate, endDate } = filters;
  const predicates = compact([
    type && ((registration) => registration.type === type),
    (startDate || endDate) &&
      ((registration) => isInDateRange(registration, filters)),
    ...createSearchPredicates(searchText, getFeelingLabel),
  ]);
  return predicates.reduce(
    (matches, predicate) => matches.filter(predicate),
    registrations,
  );
}
