import { createBackOffice } from "./support/backOffice.js";

let runCommand;
let readData;

beforeEach(() => {
  ({ runCommand, readData } = createBackOffice());
});

const setOperator = (name) =>
  runCommand(
    "operator",
    "set",
    "--name",
    name,
    "--contact",
    "privacy@example.org",
  );
const setLines = (country, ...lines) =>
  runCommand(
    "crisis-lines",
    "set",
    country,
    "--emergency",
    "112",
    "--line",
    ...lines,
  );

test("operator set keeps the other settings", async () => {
  await runCommand("minimum-version", "set", "1.2.0");

  await setOperator(" Harbour  Care ");

  expect(await readData("config/app")).toEqual({
    minimumAppVersion: "1.2.0",
    operator: { name: "Harbour Care", contact: "privacy@example.org" },
  });
  expect(await runCommand("operator", "show")).toContain("Name: Harbour Care");
});

test("operator set refuses a blank name", async () => {
  await expect(setOperator(" ")).rejects.toThrow("--name has 0 characters");
});

test("crisis-lines set and clear each change one country", async () => {
  await setLines("nl", "Hulplijn = 0800-0113");
  await setLines("BE", "Hulplijn=106");

  await runCommand("crisis-lines", "clear", "BE");

  expect((await readData("config/app")).crisisLines).toEqual({
    NL: { emergency: "112", lines: [{ name: "Hulplijn", phone: "0800-0113" }] },
  });
  expect(await runCommand("crisis-lines", "list")).toMatch(
    /BE +built-in.+NL +published +112 +Hulplijn=0800-0113/s,
  );
});

test("crisis-lines set adds a country with its names, and clear removes it", async () => {
  await setLines("es", "Línea=024");

  expect((await readData("config/app")).crisisLines.ES.countryNames).toEqual({
    en: "Spain",
    nl: "Spanje",
  });
  expect(await runCommand("crisis-lines", "list")).toMatch(/ES +published/);

  await runCommand("crisis-lines", "clear", "ES");

  expect(await runCommand("crisis-lines", "list")).not.toMatch(/^ES /m);
});

test.each([
  ["XX", ["Line=113"], "is not an ISO 3166 code"],
  ["NL", ["113"], "is not NAME=NUMBER"],
  ["NL", ["Line=113 or 112"], "is not one phone number in NL"],
  ["NL", ["A=113", "B=1 1 3"], "repeats a number"],
  ["NL", ["A=111", "B=222", "C=333", "D=444"], "expected at most 3"],
])(
  "crisis-lines set refuses %s %j",
  async (country, lines, expectedMessage) => {
    await expect(setLines(country, ...lines)).rejects.toThrow(expectedMessage);
  },
);
