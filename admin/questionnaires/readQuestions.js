import { compact } from "es-toolkit";

import {
  createItemError,
  listExtensions,
  listItems,
  listLoincCodes,
  readText,
} from "./fhirElements.js";
import { TOTAL_CODES } from "./loincCodes.js";
import { readOptions } from "./readOptions.js";

const TOTAL_TYPES = ["decimal", "integer", "quantity", "display"];

const hasExtension = (item, name) => listExtensions(item, name).length > 0;

function isHidden(item) {
  return listExtensions(item, "questionnaire-hidden").some(
    ({ valueBoolean }) => valueBoolean,
  );
}

function isTotal(item) {
  const isLabelledTotal =
    item.type !== "display" &&
    (item.readOnly || /total score/i.test(item.text));
  return (
    TOTAL_TYPES.includes(item.type) &&
    (isLabelledTotal ||
      hasExtension(item, "sdc-questionnaire-calculatedExpression") ||
      listLoincCodes(item).some((code) => TOTAL_CODES.includes(code)))
  );
}

/** A boolean that enables other items has no effect: every question is asked. */
function isEnablingBoolean({ type, linkId }, resource) {
  return (
    type === "boolean" &&
    listItems(resource).some(({ enableWhen }) =>
      enableWhen.some(({ question }) => question === linkId),
    )
  );
}

/** A conditional display item interprets a score, which the app never does. */
function isInstruction(item) {
  return (
    item.type === "display" &&
    item.enableWhen.length === 0 &&
    !hasExtension(item, "sdc-questionnaire-enableWhenExpression") &&
    !isHidden(item) &&
    !isTotal(item)
  );
}

function readItemTexts(items, resource) {
  return compact(items.map((item) => readText(item, "text", resource)));
}

function readQuestion(item, leadInItems, resource) {
  const text = readText(item, "text", resource);
  if (!text) {
    throw createItemError(item, "has no text");
  }
  if (item.repeats) {
    throw createItemError(item, "allows several answers (repeats)");
  }
  if (item.readOnly || [item, ...leadInItems].some(isHidden)) {
    throw createItemError(item, "is a hidden or read-only question");
  }
  const helpItems = item.item.filter(isInstruction);
  return {
    id: item.linkId,
    codes: listLoincCodes(item),
    leadIns: readItemTexts([...leadInItems, ...helpItems], resource),
    text,
    options: readOptions(item, resource),
  };
}

function readItem(item, leadInItems, resource) {
  if (item.type === "group") {
    return readChildren(item, [...leadInItems, item], resource);
  }
  const nestedQuestions = readChildren(item, leadInItems, resource);
  if (item.type === "choice") {
    return [readQuestion(item, leadInItems, resource), ...nestedQuestions];
  }
  if (
    item.type === "display" ||
    isTotal(item) ||
    isEnablingBoolean(item, resource)
  ) {
    return nestedQuestions;
  }
  throw createItemError(
    item,
    `has type "${item.type}", and only "choice" questions are supported`,
  );
}

/** A run of instructions applies to its later siblings, until the next run. */
function readChildren(parent, leadInItems, resource) {
  let instructions = [];
  return parent.item.flatMap((item, index) => {
    if (isInstruction(item)) {
      const continuesRun = instructions.at(-1) === parent.item[index - 1];
      instructions = continuesRun ? [...instructions, item] : [item];
    }
    return readItem(item, [...leadInItems, ...instructions], resource);
  });
}

/** Returns `{ id, codes, leadIns, text, options }` for each choice item. */
export function readQuestions(resource) {
  return readChildren(resource, [], resource);
}
