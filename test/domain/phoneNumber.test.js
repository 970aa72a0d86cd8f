import { createTelUrl, optionalPhoneNumberSchema } from "#domain/phoneNumber";

test.each([
  ["020-123 45 67", "tel:0201234567"],
  ["+31 (0)20 123 4567", "tel:+31201234567"],
  ["(555) 010.0199", "tel:5550100199"],
  ["\u202a+44\u00a020\u20117946\u00a00000\u202c", "tel:+442079460000"],
])("dials %j as %s", (input, expectedUrl) => {
  expect(createTelUrl(optionalPhoneNumberSchema.parse(input))).toBe(
    expectedUrl,
  );
});

test.each(["call me", "12", "*21*0201234567#", "1".repeat(33)])(
  "refuses %j",
  (input) => {
    expect(optionalPhoneNumberSchema.safeParse(input).success).toBe(false);
  },
);

test("parses blank input as no number", () => {
  expect(optionalPhoneNumberSchema.parse("  ")).toBeNull();
});
