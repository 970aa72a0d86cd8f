import {
  listCrisisNumbers,
  resolveCrisisCountries,
} from "#domain/crisis/crisis";

test.each([
  [null, "Europe/Amsterdam", "US", ["NL"]],
  [null, "Europe/Brussels", "NL", ["BE"]],
  [null, "US/Eastern", "NL", ["US"]],
  [null, "Europe/Oslo", "US", ["OTHER"]],
  [null, "UTC", "DE", ["DE"]],
  [null, null, undefined, ["OTHER"]],
  ["NL", "Europe/Amsterdam", "US", ["NL"]],
  ["NL", "America/Chicago", "NL", ["US", "NL"]],
  ["NL", "Asia/Tokyo", "NL", ["OTHER", "NL"]],
  ["NL", "UTC", "US", ["NL"]],
])(
  "choice %s, time zone %s and region %s offer %j",
  (chosenCountry, timeZone, regionCode, expectedCountries) => {
    const { offeredCountries } = resolveCrisisCountries({
      chosenCountry,
      timeZone,
      regionCode,
    });

    expect(offeredCountries).toEqual(expectedCountries);
  },
);

test("an unlisted country's own rules apply to the user's numbers", () => {
  expect(
    resolveCrisisCountries({ chosenCountry: "OTHER", timeZone: "Asia/Tokyo" }),
  ).toMatchObject({ country: "OTHER", dialingCountry: "JP" });
});

test("lists an emergency number that two countries share once", () => {
  expect(listCrisisNumbers(["BE", "NL"])).toMatchObject([
    { emergency: "112" },
    { emergency: null, lines: [{ phone: "113" }] },
  ]);
});
