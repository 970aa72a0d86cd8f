import { stopClosedChannels } from "../closedChannels.js";
import { runTeardowns } from "../teardowns.js";

afterEach(async () => {
  await runTeardowns();
  stopClosedChannels();
  jest.clearAllMocks();
});
