import { getCountryForTimezone } from "countries-and-timezones";
import { compact, union, uniq } from "es-toolkit";
import { z } from "zod";

import {
  CRISIS_NUMBERS,
  UNLISTED_COUNTRY,
  UNLISTED_NUMBERS,
} from "#constants/crisisLines";

const phoneSchema = z.string().regex(/\d/);
const numbersSchema = z.object({
  emergency: phoneSchema,
  lines: z.array(z.object({ name: z.string(), phone: phoneSchema })).min(1),
  // By language, the name of a country that is not built in.
  countryNames: z.record(z.string(), z.string()).optional(),
});

/** Returns the built-in countries, and those with well-formed `publishedNumbers`. */
export function listCrisisCountries(publishedNumbers) {
  const publishedCountries = Object.keys(publishedNumbers ?? {}).filter(
    (country) => numbersSchema.safeParse(publishedNumbers[country]).success,
  );
  return union(Object.keys(CRISIS_NUMBERS), publishedCountries);
}

/**
 * Returns the user's `country`, and the `offeredCountries` whose numbers are
 * shown. The time zone's comes first, since a short number works only in its
 * own country. Each is in `listCrisisCountries`, or UNLISTED_COUNTRY.
 * `timeZoneCountry`, and `dialingCountry` for the user's own numbers, are ISO
 * codes if known.
 */
export function resolveCrisisCountries({
  chosenCountry,
  timeZone,
  regionCode,
  publishedNumbers,
}) {
  const listedCountries = listCrisisCountries(publishedNumbers);
  const toCrisisCountry = (countryCode) =>
    listedCountries.includes(countryCode) ? countryCode : UNLISTED_COUNTRY;
  const timeZoneCountry = getCountryForTimezone(timeZone)?.id;
  const deviceCountry = timeZoneCountry ?? regionCode;
  const country = toCrisisCountry(chosenCountry ?? deviceCountry);
  return {
    country,
    timeZoneCountry,
    offeredCountries: uniq(
      compact([timeZoneCountry, country]).map(toCrisisCountry),
    ),
    dialingCountry: country === UNLISTED_COUNTRY ? deviceCountry : country,
  };
}

/**
 * Returns `{ country, lines, emergency }` for each. A repeated `emergency` is
 * null. A country's `publishedNumbers` replace its built-in ones, unless malformed.
 */
export function listCrisisNumbers(countries, publishedNumbers) {
  const getNumbers = (country) =>
    numbersSchema.safeParse(publishedNumbers?.[country]).data ??
    CRISIS_NUMBERS[country] ??
    UNLISTED_NUMBERS;
  const firstEmergency = getNumbers(countries[0]).emergency;
  return countries.map((country, index) => {
    const { lines, emergency } = getNumbers(country);
    const isRepeated = index > 0 && emergency === firstEmergency;
    return { country, lines, emergency: isRepeated ? null : emergency };
  });
}
