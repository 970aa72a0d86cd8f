import { readFileSync, statSync } from "node:fs";

import { z } from "zod";

import { decodeText } from "../files.js";
import { questionnaireResourceSchema } from "./fhirSchema.js";

const MAX_FILE_BYTES = 2_000_000;

function readJson(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new Error(`${path} is not a file`);
  }
  if (stats.size > MAX_FILE_BYTES) {
    throw new Error(`the file is larger than ${MAX_FILE_BYTES} bytes`);
  }
  const text = decodeText(readFileSync(path));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`the file is not JSON: ${error.message}`);
  }
}

/** Returns the validated Questionnaire that `json` is, or that its Bundle holds. */
export function parseFhirResource(json) {
  const isBundle = json?.resourceType === "Bundle" && Array.isArray(json.entry);
  const resources = (
    isBundle ? json.entry.map((entry) => entry?.resource) : [json]
  ).filter((resource) => resource?.resourceType === "Questionnaire");
  if (resources.length !== 1) {
    throw new Error(
      `the file must hold one FHIR resource with resourceType "Questionnaire", and has ${resources.length}`,
    );
  }
  const { data, error } = questionnaireResourceSchema.safeParse(resources[0]);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(`Questionnaire.${z.core.toDotPath(path)}: ${message}`);
  }
  return data;
}

export function readFhirFile(path) {
  return parseFhirResource(readJson(path));
}
