import { Option } from "commander";
import { camelCase, kebabCase } from "es-toolkit";

import { DIRECTIONS, INSTRUMENTS } from "#domain/questionnaires/instruments";

import { createAction, printLines } from "../createAction.js";
import { readQuery } from "../documents.js";
import { resolveArgumentPath } from "../files.js";
import { formatTable } from "../format.js";
import {
  formatPublishResult,
  publishDocuments,
  unpublishDocument,
} from "../publishing.js";
import { convertQuestionnaire } from "../questionnaires/convertQuestionnaire.js";
import {
  formatQuestionnaire,
  summarizeQuestionnaire,
} from "../questionnaires/formatQuestionnaire.js";
import { readFhirFile } from "../questionnaires/readFhirFile.js";
import {
  readQuestionnaire,
  readWeeklyCheckIn,
} from "../questionnaires/readQuestionnaire.js";

function getScoringOptions({ instrument, direction, selfHarmQuestion }) {
  return {
    instrument,
    direction: direction && camelCase(direction),
    selfHarmQuestionId: selfHarmQuestion,
  };
}

function checkFile(path, options) {
  const { content, missingOptions } = convertQuestionnaire(
    readFhirFile(path),
    getScoringOptions(options),
  );
  if (options.json) {
    return [JSON.stringify(summarizeQuestionnaire(content))];
  }
  const lines = formatQuestionnaire(content);
  return missingOptions.length > 0
    ? [
        ...lines,
        "",
        `To publish, pass --instrument if this is PHQ-9 or GAD-7. Otherwise pass ${missingOptions.join(" and ")}`,
      ]
    : lines;
}

async function publishFile(firestore, path, options) {
  const { dryRun: isDryRun, republish: republishedId } = options;
  const scoringOptions = getScoringOptions(options);
  if (!path && Object.values(scoringOptions).some(Boolean)) {
    throw new Error("a scoring option needs a file");
  }
  const questionnaire = path
    ? readQuestionnaire(path, scoringOptions)
    : readWeeklyCheckIn();
  if (republishedId && republishedId !== questionnaire.id) {
    throw new Error(
      `--republish "${republishedId}" is not the file's id "${questionnaire.id}"`,
    );
  }
  const results = await publishDocuments(
    firestore.collection("questionnaires"),
    [questionnaire],
    { isDryRun, republishedIds: [republishedId] },
  );
  return [
    ...results.map(formatPublishResult),
    ...(isDryRun ? ["Dry run, nothing written."] : []),
  ];
}

function formatRow({ id, isDeleted, version, instrument, languages, title }) {
  return isDeleted
    ? [id, "unpublished", "-", "-", "-"]
    : [id, version, instrument ?? "-", languages.join(), title[languages[0]]];
}

async function listQuestionnaires(firestore) {
  const documents = await readQuery(firestore.collection("questionnaires"));
  return documents.length === 0
    ? ["No questionnaires."]
    : formatTable(
        ["ID", "VERSION", "INSTRUMENT", "LANGUAGES", "TITLE"],
        documents.map(formatRow),
      );
}

async function unpublishById(firestore, id) {
  await unpublishDocument(firestore.collection("questionnaires"), id);
  return [`Unpublished ${id}.`];
}

function addScoringOptions(command) {
  return command
    .addOption(
      new Option(
        "--instrument <name>",
        "the instrument, for a file without LOINC codes",
      ).choices(INSTRUMENTS.map(({ name }) => name)),
    )
    .addOption(
      new Option(
        "--direction <direction>",
        "for any other instrument: which totals are better",
      ).choices(DIRECTIONS.map(kebabCase)),
    )
    .option(
      "--self-harm-question <linkId>",
      'for any other instrument: its self-harm question, or "none"',
    );
}

export function addQuestionnaireCommands(program) {
  const questionnaires = program
    .command("questionnaires")
    .description("check, publish and withdraw FHIR R4 questionnaires");

  addScoringOptions(questionnaires.command("check"))
    .description("print a file as clients will get it; needs no target")
    .argument("<file>", "FHIR R4 Questionnaire in JSON", resolveArgumentPath)
    .option("--json", "print only the instrument, counts and score range")
    .action((path, options, command) =>
      printLines(command, checkFile(path, options)),
    );

  addScoringOptions(questionnaires.command("publish"))
    .description("convert a file, and write it if it changed")
    .argument(
      "[file]",
      "FHIR R4 Questionnaire in JSON (default: the weekly check-in)",
      resolveArgumentPath,
    )
    .option("--dry-run", "show what would change, and write nothing")
    .option("--republish <id>", "restore this unpublished questionnaire")
    .action(createAction(publishFile));

  questionnaires
    .command("list")
    .description("print each questionnaire's id, version and title")
    .action(createAction(listQuestionnaires));

  questionnaires
    .command("unpublish")
    .description("stop offering a questionnaire; its responses stay readable")
    .argument("<id>", "an id from `questionnaires list`")
    .action(createAction(unpublishById));
}
