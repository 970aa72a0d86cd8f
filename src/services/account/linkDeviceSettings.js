import { isEqual } from "es-toolkit";

import { getDigits, OWN_NUMBER_NAMES } from "#domain/crisis/phoneNumber";

/**
 * The profile's value takes precedence. A conflicting device number is kept until
 * the user resolves it.
 */
function planMove(deviceValues, profileValues) {
  const profileChanges = {};
  const deviceChanges = { language: "system", crisisCountry: null };
  if (deviceValues.language !== "system" && !profileValues.appLanguage) {
    profileChanges.appLanguage = deviceValues.language;
  }
  if (deviceValues.crisisCountry && !profileValues.crisisCountry) {
    profileChanges.crisisCountry = deviceValues.crisisCountry;
  }
  for (const name of OWN_NUMBER_NAMES.filter((name) => deviceValues[name])) {
    if (!profileValues[name]) {
      profileChanges[name] = deviceValues[name];
      deviceChanges[name] = null;
    } else if (
      getDigits(profileValues[name]) === getDigits(deviceValues[name])
    ) {
      deviceChanges[name] = null;
    }
  }
  return { profileChanges, deviceChanges };
}

async function updateIfChanged(deviceSettings, changes) {
  const values = deviceSettings.getValues();
  if (!isEqual(values, { ...values, ...changes })) {
    await deviceSettings.update(changes);
  }
}

async function moveDeviceSettings({ deviceSettings, profile }) {
  const { profileChanges, deviceChanges } = planMove(
    deviceSettings.getValues(),
    profile.getProfile(),
  );
  if (Object.keys(profileChanges).length > 0) {
    await profile.update(profileChanges);
  }
  await updateIfChanged(deviceSettings, deviceChanges);
}

/**
 * Moves what was chosen without an account into `profile`, so that it syncs and
 * the next user does not inherit it. Keeps `lastAccountCountry` equal to the
 * profile's country. Never rejects: the next launch repeats a failed write.
 */
export async function linkDeviceSettings({
  deviceSettings,
  profile,
  reportError,
}) {
  const handleError = (error) => reportError("profile.linkSettings", error);
  const copyCountry = () =>
    updateIfChanged(deviceSettings, {
      lastAccountCountry: profile.getProfile().crisisCountry,
    }).catch(handleError);

  await moveDeviceSettings({ deviceSettings, profile }).catch(handleError);
  await copyCountry();
  // The store ends with the user's session, and this listener with it.
  profile.store.subscribe(copyCountry);
}
