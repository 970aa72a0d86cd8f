import { createPhoneNumberSchema } from "../src/domain/crisis/phoneNumber.js";

/** Returns `value` as the app stores it. Throws unless the app can dial it. */
export function parsePhoneNumber(parameterName, value, country) {
  const phone = createPhoneNumberSchema(country).safeParse(value).data;
  if (!phone) {
    throw new Error(
      `${parameterName} "${value}" is not one phone number in ${country}`,
    );
  }
  return phone;
}
