import { addTeardown } from "../../support/common/teardowns.js";

/** Overrides the functions' parameters for the rest of the test. */
export function overrideParams(params) {
  const property = jest.replaceProperty(process, "env", {
    ...process.env,
    ...params,
  });
  addTeardown(() => property.restore());
}

/** Fails every delivery during `operation`: the test inbox offers no valid TLS. */
export async function runWithSmtpDown(operation) {
  const previousValue = process.env.SMTP_REQUIRE_TLS;
  process.env.SMTP_REQUIRE_TLS = "true";
  try {
    return await operation();
  } finally {
    process.env.SMTP_REQUIRE_TLS = previousValue;
  }
}
