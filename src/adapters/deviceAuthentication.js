import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";

export const deviceAuthentication = {
  /** Resolves with whether the device has a passcode or biometrics. */
  async isEnrolled() {
    // The module's own isEnrolledAsync ignores a passcode.
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  /**
   * Shows the system prompt, and resolves with whether authentication
   * succeeded.
   */
  async authenticate({ promptMessage, cancelLabel }) {
    const { success } = await authenticateAsync({ promptMessage, cancelLabel });
    return success;
  },
};
