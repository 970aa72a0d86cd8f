import { readFileSync } from "node:fs";

const RULES_SOURCE = readFileSync("firestore.rules", "utf8");

/** Returns the first capture of `pattern` in the `match` block of a collection. */
export function getRuleText(collectionName, pattern) {
  const blockPattern = `^( +)match /${collectionName}/[^]*?^\\1}`;
  const block = RULES_SOURCE.match(new RegExp(blockPattern, "m"))?.[0];
  const match = block?.match(pattern);
  if (!match) {
    throw new Error(
      `firestore.rules has no ${pattern} in a match block for ${collectionName}`,
    );
  }
  return match[1];
}

/** Returns the strings of the list that `pattern` captures. */
export function getRuleList(collectionName, pattern) {
  return JSON.parse(getRuleText(collectionName, pattern).replaceAll("'", '"'));
}

/** Returns the upper bound of a field. `path` is "collectionName.fieldName". */
export function getRuleMaximum(path) {
  const [collectionName, fieldName] = path.split(".");
  const pattern = `is\\w+\\([\\w.]+\\.(?:${fieldName}|get\\('${fieldName}', [^)]*\\)), (?:-?\\d+, )?(\\d+)\\)`;
  return Number(getRuleText(collectionName, pattern));
}

/** Returns the strings of `name in [...]`. `path` is "collectionName.name". */
export function getRuleValues(path) {
  const [collectionName, name] = path.split(".");
  return getRuleList(collectionName, `\\b${name} in (\\[[^\\]]+\\])`);
}

/** Returns each line that matches the sync counter of one collection. */
export function listCounterGrants() {
  return RULES_SOURCE.match(/match \/syncCounters\/\w.*/g);
}

export function formatCounterGrant(collectionName) {
  return `match /syncCounters/${collectionName} { allow create, update: if canRaiseCounter(); }`;
}
