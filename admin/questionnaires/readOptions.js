import { uniq } from "es-toolkit";

import { createItemError, listExtensions, readText } from "./fhirElements.js";

const MAX_OPTION_COUNT = 20;
const MAX_WEIGHT = 1000;
const WEIGHT_EXTENSIONS = [
  "ordinalValue",
  "valueset-ordinalValue",
  "itemWeight",
];

function listValueSetCodings(item, resource) {
  const valueSet = resource.contained.find(
    ({ resourceType, id, url }) =>
      resourceType === "ValueSet" &&
      [`#${id}`, url].includes(item.answerValueSet),
  );
  const codingLists = valueSet?.expansion
    ? [valueSet.expansion.contains]
    : valueSet?.compose?.include.map(({ concept }) => concept);
  if (!codingLists?.every((codings) => codings.length > 0)) {
    throw createItemError(
      item,
      `uses answerValueSet "${item.answerValueSet}", whose options are not in the file`,
    );
  }
  return codingLists.flat();
}

function readWeight(item, option) {
  const weights = [option, option.valueCoding]
    .flatMap((element) => listExtensions(element, ...WEIGHT_EXTENSIONS))
    .map(({ valueDecimal }) => valueDecimal);
  if (weights.length === 0) {
    return null;
  }
  const isValid =
    uniq(weights).length === 1 && Math.abs(weights[0]) <= MAX_WEIGHT;
  if (!isValid) {
    throw createItemError(
      item,
      `has an option whose weight is not one valueDecimal from -${MAX_WEIGHT} to ${MAX_WEIGHT}`,
    );
  }
  return weights[0];
}

/** Returns `{ text, weight }` for each option of the choice `item`. */
export function readOptions(item, resource) {
  const options = item.answerValueSet
    ? listValueSetCodings(item, resource).map((valueCoding) => ({
        valueCoding,
      }))
    : item.answerOption;
  if (options.length < 2 || options.length > MAX_OPTION_COUNT) {
    throw createItemError(
      item,
      `must have 2 to ${MAX_OPTION_COUNT} options, and has ${options.length}`,
    );
  }
  return options.map((option) => {
    const text = readText(option.valueCoding ?? {}, "display", resource);
    if (!text) {
      throw createItemError(item, "has an option without valueCoding.display");
    }
    return { text, weight: readWeight(item, option) };
  });
}
