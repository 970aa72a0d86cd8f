import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";

import { deviceAuthentication } from "#adapters/deviceAuthentication";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
])("at security level %s, isEnrolled is %s", async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

  expect(await deviceAuthentication.isEnrolled()).toBe(expected);
});

test("takes a cancelled prompt as a refusal", async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });

  expect(await deviceAuthentication.authenticate({})).toBe(false);
});
