import { createInterface } from "node:readline";

import { removeControlCharacters } from "./format.js";

/** Prints `lines`, and resolves with whether the next line of `input` is "yes". */
export async function askConfirmation({ input, writeOut }, lines) {
  writeOut(`${lines.map(removeControlCharacters).join("\n")} (yes/no) `);
  const reader = createInterface({ input: input ?? process.stdin });
  const { value = "" } = await reader[Symbol.asyncIterator]().next();
  reader.close();
  return value.trim().toLowerCase() === "yes";
}
