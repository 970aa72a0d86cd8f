import { CRISIS_NUMBERS } from "#constants/crisisLines";
import {
  createPhoneNumberSchema,
  createTelUrl,
  getDigits,
} from "#domain/crisis/phoneNumber";

test.each([
  ["020-123 45 67", "NL", "tel:0201234567"],
  ["0800-0113", "NL", "tel:08000113"],
  ["0031 (0)20 123 4567", "NL", "tel:+31201234567"],
  ["+31 (020) 123 4567", "NL", "tel:+31201234567"],
  ["+31 (0)20 123 4567", "US", "tel:+31201234567"],
  ["(+31) 20 123 4567", undefined, "tel:+31201234567"],
  ["31 20 123 4567", "NL", "tel:+31201234567"],
  ["0011 31 20 123 4567", "AU", "tel:+31201234567"],
  ["030/1234567", "DE", "tel:0301234567"],
  ["+49 (0)6221 / 123456", "DE", "tel:+496221123456"],
  ["116 117", "DE", "tel:116117"],
  ["113", undefined, "tel:113"],
  ["555-0100", "US", "tel:5550100"],
  ["(555) 010.0199", "US", "tel:5550100199"],
  ["1 608 555 0100", "US", "tel:+16085550100"],
  ["608-555-0100 x11", "US", "tel:6085550100,11"],
  ["608-555-0100,11", "US", "tel:6085550100,11"],
  ["+1 608 555 0100 ext. 11", "NL", "tel:+16085550100,11"],
  ["\u202a+44\u00a020\u20117946\u00a00000\u202c", "NL", "tel:+442079460000"],
])("dials %j in %s as %s", (input, countryCode, expectedUrl) => {
  const phoneNumber = createPhoneNumberSchema(countryCode).parse(input);

  expect(createTelUrl(phoneNumber, countryCode)).toBe(expectedUrl);
});

test.each([
  ["020-1234567 / 06-12345678", "NL"],
  ["020-1234567 06-12345678", "NL"],
  ["020-1234567, 06-12345678", "NL"],
  ["030 1234567 / 68", "DE"],
  ["113 / 112", "NL"],
  ["0031 (0)20 123 4567", "US"],
  ["020 123 4567", "BE"],
  ["06 12345678", "GB"],
  ["4505 1700", "DE"],
  ["call me", "NL"],
  ["12", "NL"],
  ["*21*0201234567#", "NL"],
  ["1".repeat(33), "NL"],
])("neither dials nor saves %j in %s", (input, countryCode) => {
  expect(createTelUrl(input, countryCode)).toBeNull();
  expect(createPhoneNumberSchema(countryCode).safeParse(input).success).toBe(
    false,
  );
});

test("parses blank input as no number", () => {
  expect(createPhoneNumberSchema("NL").parse("  ")).toBeNull();
});

test.each(Object.entries(CRISIS_NUMBERS))(
  "dials each number of %s as it is shown",
  (countryCode, { emergency, lines }) => {
    for (const phone of [emergency, ...lines.map((line) => line.phone)]) {
      expect(createTelUrl(phone, countryCode)).toBe(`tel:${getDigits(phone)}`);
    }
  },
);
