import { createAbsenceSchema, getAbsencePhase } from "#domain/chat/absence";

const ABSENCE = {
  startDate: "2027-02-15",
  endDate: "2027-02-19",
  colleagueName: "Noor",
  colleaguePhone: "020 123 4567",
};

test.each([
  ["2027-01-31", null],
  ["2027-02-01", "upcoming"],
  ["2027-02-15", "current"],
  ["2027-02-19", "current"],
  ["2027-02-20", null],
])("on %s, the phase is %s", (today, expectedPhase) => {
  expect(getAbsencePhase(ABSENCE, today)).toBe(expectedPhase);
});

test.each([
  [{ endDate: "2027-02-14" }, "chat:absence.dateOrder"],
  [{ colleagueName: " " }, "errors:nameRequired"],
  [{ colleaguePhone: "" }, "errors:phoneNumber"],
  [{ colleaguePhone: "front desk" }, "errors:phoneNumber"],
])("refuses %j", (overrides, message) => {
  const schema = createAbsenceSchema({
    today: "2027-02-10",
    countryCode: "NL",
  });

  expect(
    schema.safeParse({ ...ABSENCE, ...overrides }).error.issues,
  ).toMatchObject([{ message }]);
});
