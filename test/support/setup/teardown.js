import { assertNoUnexpectedErrors } from "../app/reportedErrors.js";
import { stopClosedChannels } from "../firebase/closedChannels.js";
import { waitForResponses } from "../firebase/pendingResponses.js";
import { disableTimers } from "../common/lateTimers.js";
import { runTeardowns } from "../common/teardowns.js";

async function tearDown() {
  await runTeardowns();
  stopClosedChannels();
  jest.clearAllMocks();
}

afterEach(() => assertNoUnexpectedErrors(tearDown));
afterAll(async () => {
  await waitForResponses();
  disableTimers();
});
