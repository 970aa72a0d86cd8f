/**
 * The `deviceAuthentication` adapter without a system prompt. It succeeds until
 * a test assigns `hasPasscode`, or an `answerPrompt` that returns the result.
 */
export function createScriptedDeviceAuthentication() {
  const authentication = {
    hasPasscode: true,
    answerPrompt: () => true,
    promptCount: 0,
    isEnrolled: async () => authentication.hasPasscode,
    async authenticate() {
      authentication.promptCount += 1;
      return authentication.hasPasscode && authentication.answerPrompt();
    },
  };
  return authentication;
}
