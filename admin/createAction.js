import { removeControlCharacters } from "./format.js";
import { describeTarget, resolveTarget, runOnTarget } from "./target.js";

/**
 * Returns a commander action that calls
 * `handler(firestore, ...commandArguments, options)` on the target, and prints
 * the lines that it resolves with.
 */
export function createAction(handler) {
  return async (...parameters) => {
    const command = parameters.pop();
    const { writeOut, writeErr } = command.configureOutput();
    const target = resolveTarget(command.optsWithGlobals());
    writeErr(`${describeTarget(target)}\n`);

    const lines = await runOnTarget(target, (firestore) =>
      handler(firestore, ...parameters),
    );
    writeOut(`${lines.map(removeControlCharacters).join("\n")}\n`);
  };
}
