import { noop } from "es-toolkit";

import {
  allowErrors,
  assertNoUnexpectedErrors,
  createErrorReporter,
} from "../../support/app/reportedErrors.js";

test("an error that the test has not allowed fails it", async () => {
  allowErrors("tasks.save");

  createErrorReporter()("tasks.update", new Error("Write failed"));

  await expect(assertNoUnexpectedErrors(noop)).rejects.toThrow("tasks.update");
});
