import { functions } from "./support/functions.js";

const NEW_PROJECT_MAX_INSTANCES = 10;

test("no function scales past a new project's quota", () => {
  const instanceCounts = Object.values(functions).map(
    ({ __endpoint }) => __endpoint.maxInstances,
  );

  expect(instanceCounts.every(Number.isInteger)).toBe(true);
  expect(Math.max(...instanceCounts)).toBeLessThanOrEqual(
    NEW_PROJECT_MAX_INSTANCES,
  );
});
