import { createHash } from "node:crypto";
import { parse } from "node:path";

import { deburr } from "es-toolkit";

import { convertQuestionnaire } from "./convertQuestionnaire.js";
import { readFhirFile } from "./readFhirFile.js";
import { NO_SELF_HARM_QUESTION } from "./resolveScoring.js";

const MAX_ID_LENGTH = 128;
const VERSION_LENGTH = 12;

function getQuestionnaireId(path) {
  const words = deburr(parse(path).name)
    .toLowerCase()
    .match(/[a-z\d]+/g);
  const id = words?.join("-");
  if (!id || id.length > MAX_ID_LENGTH) {
    throw new Error(
      `the file name must have 1 to ${MAX_ID_LENGTH} letters, digits and dashes`,
    );
  }
  return id;
}

/** Returns the publishable Questionnaire of the FHIR file at `path`. */
export function readQuestionnaire(path, options) {
  const { content, missingOptions } = convertQuestionnaire(
    readFhirFile(path),
    options,
  );
  if (missingOptions.length > 0) {
    throw new Error(
      `the file has no LOINC codes of PHQ-9 or GAD-7. If it is one, pass --instrument. Otherwise pass ${missingOptions.join(" and ")}`,
    );
  }
  const id = getQuestionnaireId(path);
  const { instrument, direction, minTotalScore, maxTotalScore } = content;
  const hash = createHash("sha256").update(JSON.stringify(content));
  return {
    id,
    version: hash.digest("hex").slice(0, VERSION_LENGTH),
    // A version with another range or direction starts a new chart and baseline.
    scaleId:
      instrument ?? [id, minTotalScore, maxTotalScore, direction].join(":"),
    ...content,
  };
}

/** Returns Tidenote's own questionnaire. */
export function readWeeklyCheckIn() {
  return readQuestionnaire("content/questionnaires/weekly-check-in.json", {
    direction: "higherIsBetter",
    selfHarmQuestionId: NO_SELF_HARM_QUESTION,
  });
}
