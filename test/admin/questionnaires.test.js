import {
  buildChoiceItems,
  buildFhirQuestionnaire,
  buildNineItemPanel,
  writeFhirFile,
} from "../support/admin/fhirFiles.js";
import { createBackOffice, runProgram } from "./support/backOffice.js";

const PLAIN_OPTIONS = [
  "--direction",
  "higher-is-better",
  "--self-harm-question",
  "none",
];

function createCommands() {
  const { runCommand, readData } = createBackOffice();
  return {
    runCommand: (...parameters) => runCommand("questionnaires", ...parameters),
    readQuestionnaire: (id = "harbour-scale") =>
      readData(`questionnaires/${id}`),
  };
}

const writePlainFile = (questionCount, fields) =>
  writeFhirFile(
    buildFhirQuestionnaire(buildChoiceItems(questionCount), fields),
  );

describe("check", () => {
  const runCheck = (...parameters) =>
    runProgram(["questionnaires", "check", ...parameters]);

  test("needs no target, and reads a file with a BOM and CRLF", async () => {
    const text = JSON.stringify(buildNineItemPanel(), null, 2);
    const path = writeFhirFile(`\ufeff${text.replaceAll("\n", "\r\n")}`);

    const stdout = await runCheck(path, "--json");

    expect(JSON.parse(stdout)).toEqual({
      instrument: "PHQ-9",
      questionCount: 9,
      scoredQuestionCount: 9,
      minTotalScore: 0,
      maxTotalScore: 27,
    });
  });

  test("prints the scoring, the copyright line and the options", async () => {
    const path = writeFhirFile(buildNineItemPanel());

    expect(await runCheck(path)).toMatch(
      /15-19 moderately severe.*© Harbour Clinic.*Topic 9\s+\[0\] Never\s+\[1\] Sometimes \(shows crisis help\)/s,
    );
  });

  test.each([
    ["the file is empty", ""],
    ["the file is not JSON", "<xml/>"],
    ['resourceType "Questionnaire", and has 0', "null"],
    ["larger than 2000000 bytes", " ".repeat(2_000_001)],
  ])("refuses with: %s", async (expectedMessage, text) => {
    await expect(runCheck(writeFhirFile(text))).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe("publish", () => {
  test("writes nothing in a dry run, or for an unchanged file", async () => {
    const { runCommand, readQuestionnaire } = createCommands();
    const path = writeFhirFile(buildNineItemPanel());
    await runCommand("publish", path, "--dry-run");

    expect(await runCommand("publish", path)).toBe("added harbour-scale\n");
    expect(await runCommand("publish", path)).toBe("unchanged harbour-scale\n");
    expect(await readQuestionnaire()).toMatchObject({
      scaleId: "PHQ-9",
      revision: 1,
    });
  });

  test.each([
    [PLAIN_OPTIONS.slice(0, 2), "pass --self-harm-question"],
    [PLAIN_OPTIONS.slice(2), "pass --direction"],
  ])("refuses another instrument with only %j", async (options, message) => {
    await expect(
      createCommands().runCommand("publish", writePlainFile(2), ...options),
    ).rejects.toThrow(message);
  });

  test("new wording keeps the scale, and a new range starts another", async () => {
    const { runCommand, readQuestionnaire } = createCommands();
    async function publishFile(path) {
      await runCommand("publish", path, ...PLAIN_OPTIONS);
      return readQuestionnaire();
    }

    const first = await publishFile(writePlainFile(2));
    const reworded = await publishFile(writePlainFile(2, { title: "New" }));
    const extended = await publishFile(writePlainFile(3));

    expect(reworded.version).not.toBe(first.version);
    expect(reworded.scaleId).toBe(first.scaleId);
    expect(extended.scaleId).not.toBe(first.scaleId);
  });

  test("without a file, publishes the weekly check-in in both languages", async () => {
    const { runCommand, readQuestionnaire } = createCommands();

    await runCommand("publish");

    expect(await readQuestionnaire("weekly-check-in")).toMatchObject({
      languages: ["en", "nl"],
      direction: "higherIsBetter",
      title: {
        en: expect.stringContaining("not validated"),
        nl: expect.stringContaining("niet gevalideerd"),
      },
    });
  });
});

test("an unpublished questionnaire returns only with --republish", async () => {
  const { runCommand } = createCommands();
  const path = writeFhirFile(buildNineItemPanel());
  await runCommand("publish", path);

  await runCommand("unpublish", "harbour-scale");

  expect(await runCommand("publish", path)).toMatch(/^skipped/);
  expect(await runCommand("list")).toMatch(/harbour-scale +unpublished/);
  await runCommand("publish", path, "--republish", "harbour-scale");
  expect(await runCommand("list")).toMatch(/PHQ-9 +en +Harbour scale/);
});
