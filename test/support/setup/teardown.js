import { runTeardowns } from "../teardowns.js";

afterEach(async () => {
  await runTeardowns();
  jest.clearAllMocks();
});
