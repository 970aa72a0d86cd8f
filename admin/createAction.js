import { removeControlCharacters } from "./format.js";
import { describeTarget, resolveTarget, runOnTarget } from "./target.js";

export function printLines(command, lines) {
  const { writeOut } = command.configureOutput();
  writeOut(`${lines.map(removeControlCharacters).join("\n")}\n`);
}

/**
 * Returns a commander action that calls
 * `handler(firestore, ...commandArguments, options)` on the target, and prints
 * the lines that it resolves with. Set `usesAuth` if it calls Firebase Auth.
 */
export function createAction(handler, { usesAuth = false } = {}) {
  return async (...parameters) => {
    const command = parameters.pop();
    const { writeErr } = command.configureOutput();
    const target = resolveTarget(command.optsWithGlobals());
    writeErr(`${describeTarget(target)}\n`);
    if (
      usesAuth &&
      Boolean(target.emulatorHost) !== Boolean(target.authEmulatorHost)
    ) {
      throw new Error(
        "set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither",
      );
    }

    const lines = await runOnTarget(target, (firestore) =>
      handler(firestore, ...parameters),
    );
    printLines(command, lines);
  };
}
