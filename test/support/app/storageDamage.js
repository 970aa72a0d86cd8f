import { allowErrors } from "./reportedErrors.js";

const DAMAGED_INDEX = 20;

/** Changes one character of the stored text under `key`, and returns the result. */
export function damageValue({ values }, key) {
  allowErrors("storage.quarantine");
  const characters = [...values.get(key)];
  characters[DAMAGED_INDEX] = characters[DAMAGED_INDEX] === "A" ? "B" : "A";
  values.set(key, characters.join(""));
  return values.get(key);
}

export function listQuarantinedTexts({ values }) {
  return [...values]
    .filter(([key]) => key.includes(":quarantine/"))
    .map(([, text]) => text);
}
