import { createProgram } from "./createProgram.js";

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
