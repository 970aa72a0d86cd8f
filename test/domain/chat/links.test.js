import { splitLinks } from "#domain/chat/links";

test.each([
  ["See https://example.org/a?b=1.", ["https://example.org/a?b=1"]],
  [
    "(https://example.org) or Https://example.com",
    ["https://example.org", "Https://example.com"],
  ],
  ["http://example.org, example.org, tel:112, javascript:alert(1)", []],
  ["https://example.org@example.com/", []],
])("%s has the links %j, and keeps its text", (text, expectedUrls) => {
  const parts = splitLinks(text);
  const getText = (part) => part.text;

  expect(parts.filter(({ isLink }) => isLink).map(getText)).toEqual(
    expectedUrls,
  );
  expect(parts.map(getText).join("")).toBe(text);
});
