import { findTimeStep } from "../../functions/src/secondFactor/totp.js";

// "12345678901234567890" in base32.
const RFC_SECRET = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ";

// RFC 6238, appendix B, for SHA-1. A 6-digit code is the last 6 of its 8 digits.
test.each([
  [59, 0x1, "94287082"],
  [1111111109, 0x23523ec, "07081804"],
  [1111111111, 0x23523ed, "14050471"],
  [1234567890, 0x273ef07, "89005924"],
  [2000000000, 0x3f940aa, "69279037"],
  [20000000000, 0x27bc86aa, "65353130"],
])("accepts RFC 6238's code at second %i", (seconds, expectedStep, code) => {
  expect(findTimeStep(RFC_SECRET, code.slice(-6), seconds * 1000)).toBe(
    expectedStep,
  );
});

test.each([
  [-60, null],
  [-30, 0x273ef07],
  [30, 0x273ef07],
  [60, null],
])("with a clock drift of %i s, returns %s", (driftSeconds, expectedStep) => {
  const timeMs = (1234567890 + driftSeconds) * 1000;

  expect(findTimeStep(RFC_SECRET, "005924", timeMs)).toBe(expectedStep);
});
