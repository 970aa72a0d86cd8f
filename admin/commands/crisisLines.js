import { getCountry } from "countries-and-timezones";
import { uniqBy } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";

import {
  CRISIS_NUMBERS,
  UNLISTED_NUMBERS,
} from "../../src/constants/crisisLines.js";
import { LANGUAGES } from "../../src/domain/common/language.js";
import { listCrisisCountries } from "../../src/domain/crisis/crisis.js";
import { getDigits } from "../../src/domain/crisis/phoneNumber.js";
import { createAction } from "../createAction.js";
import { getAppConfigRef } from "../documents.js";
import { formatTable } from "../format.js";
import { parsePhoneNumber } from "../parsePhoneNumber.js";
import { parseText } from "../parseText.js";

const MAX_NAME_LENGTH = 60;
// More would push the emergency number off a small screen.
const MAX_LINE_COUNT = 3;

function parseCountry(countryText) {
  const country = countryText.trim().toUpperCase();
  if (!getCountry(country)) {
    throw new Error(
      `country "${countryText}" is not an ISO 3166 code, such as NL`,
    );
  }
  return country;
}

function parseLine(lineText, country) {
  const parts = lineText.split("=");
  if (parts.length !== 2) {
    throw new Error(`--line "${lineText}" is not NAME=NUMBER`);
  }
  return {
    name: parseText("--line name", parts[0], MAX_NAME_LENGTH),
    phone: parsePhoneNumber("--line number", parts[1], country),
  };
}

// Hermes has no Intl.DisplayNames, so the app cannot name a country itself.
function getCountryNames(country) {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      new Intl.DisplayNames(language, { type: "region" }).of(country),
    ]),
  );
}

function parseNumbers(options, country) {
  const lines = options.line.map((lineText) => parseLine(lineText, country));
  if (lines.length > MAX_LINE_COUNT) {
    throw new Error(
      `--line has ${lines.length} values; expected at most ${MAX_LINE_COUNT}`,
    );
  }
  if (uniqBy(lines, ({ phone }) => getDigits(phone)).length < lines.length) {
    throw new Error("--line repeats a number");
  }
  return {
    emergency: parsePhoneNumber("--emergency", options.emergency, country),
    lines,
    ...(!CRISIS_NUMBERS[country] && { countryNames: getCountryNames(country) }),
  };
}

/** Without `selectedCountries`, describes every country that has numbers. */
async function describeCountries(firestore, selectedCountries) {
  const config = await getAppConfigRef(firestore).get();
  const countries =
    selectedCountries ?? listCrisisCountries(config.get("crisisLines"));
  return formatTable(
    ["COUNTRY", "SOURCE", "EMERGENCY", "LINES"],
    countries.map((country) => {
      const publishedNumbers = config.get(`crisisLines.${country}`);
      const { emergency, lines } =
        publishedNumbers ?? CRISIS_NUMBERS[country] ?? UNLISTED_NUMBERS;
      return [
        country,
        publishedNumbers ? "published" : "built-in",
        emergency,
        lines.map(({ name, phone }) => `${name}=${phone}`).join("; "),
      ];
    }),
  );
}

async function storeNumbers(firestore, country, numbers) {
  await getAppConfigRef(firestore).set(
    { crisisLines: { [country]: numbers } },
    { merge: true },
  );
  return describeCountries(firestore, [country]);
}

function setNumbers(firestore, countryText, options) {
  const country = parseCountry(countryText);
  return storeNumbers(firestore, country, parseNumbers(options, country));
}

function clearNumbers(firestore, countryText) {
  return storeNumbers(
    firestore,
    parseCountry(countryText),
    FieldValue.delete(),
  );
}

export function addNationalLineCommands(program) {
  const crisisLines = program
    .command("crisis-lines")
    .description("correct or add a country's numbers on the Crisis screen");

  crisisLines
    .command("list")
    .description("print each country's numbers")
    .action(createAction((firestore) => describeCountries(firestore)));

  crisisLines
    .command("set")
    .description(
      "publish numbers that replace all of a country's built-in ones",
    )
    .argument("<country>", "an ISO 3166 code, such as NL")
    .requiredOption("--emergency <number>", "the emergency number")
    .requiredOption("--line <name=number...>", "each crisis line, in order")
    .action(createAction(setNumbers));

  crisisLines
    .command("clear")
    .description("return to a country's built-in numbers")
    .argument("<country>", "a code from `crisis-lines list`")
    .action(createAction(clearNumbers));
}
