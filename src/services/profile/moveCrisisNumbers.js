const NUMBER_NAMES = ["gpPhone", "customCrisisPhone"];

/**
 * Moves the numbers that were entered while signed out into `profile`, unless it
 * has its own. On the device they would not sync, and would outlast a sign-out.
 */
export async function moveCrisisNumbers({ deviceSettings, profile }) {
  for (const name of NUMBER_NAMES) {
    const phoneNumber = deviceSettings.getValues()[name];
    if (!phoneNumber) {
      continue;
    }
    if (!profile.getProfile()[name]) {
      await profile.update({ [name]: phoneNumber });
    }
    await deviceSettings.update({ [name]: null });
  }
}
