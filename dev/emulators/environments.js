function createEnvironment(projectId, portOffset) {
  return {
    projectId,
    portOffset,
    ports: {
      auth: 9099 + portOffset,
      firestore: 8080 + portOffset,
      functions: 5001 + portOffset,
      inspector: 9229 + portOffset,
      hub: 4400 + portOffset,
      smtp: 2525 + portOffset,
      mailApi: 2526 + portOffset,
      metro: 8081 + portOffset,
    },
  };
}

export const DEV_ENVIRONMENT = createEnvironment("demo-tidenote", 0);

// Separate ports let the tests run beside `npm run dev`.
export const TEST_ENVIRONMENT = createEnvironment("demo-tidenote-test", 10000);

// Large collections slow an emulator down, so the benchmarks have their own.
export const BENCH_ENVIRONMENT = createEnvironment(
  "demo-tidenote-bench",
  20000,
);

const ENVIRONMENTS = [DEV_ENVIRONMENT, TEST_ENVIRONMENT, BENCH_ENVIRONMENT];

export function getEnvironment(projectId) {
  const environment = ENVIRONMENTS.find(
    (candidate) => candidate.projectId === projectId,
  );
  if (!environment) {
    throw new Error(`projectId ${projectId} has no emulator environment`);
  }
  return environment;
}
