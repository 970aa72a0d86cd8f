import { CRISIS_NUMBERS, UNLISTED_COUNTRY } from "#constants/crisisLines";

/** Returns a key of CRISIS_NUMBERS, or UNLISTED_COUNTRY. */
export function resolveCrisisCountry({ chosenCountry, regionCode }) {
  const country = chosenCountry ?? regionCode;
  return country in CRISIS_NUMBERS ? country : UNLISTED_COUNTRY;
}
