import {
  validateAttachment,
  getCachePathSegments,
  PDF_MIME,
} from "#domain/chat/attachment";

test.each([
  ["../../secret.pdf", "_secret.pdf"],
  ["..", "_.pdf"],
  ["%2e%2e%2fplan.pdf", "_2e_2e_2fplan.pdf"],
  ["page.html", "page.pdf"],
  [`${"a".repeat(251)}.pdf`, `${"a".repeat(100)}.pdf`],
])("caches a PDF under a plain name (%#)", (fileName, expected) => {
  const segments = getCachePathSegments({ id: "a", fileName, mime: PDF_MIME });

  expect(segments).toEqual(["a", expected]);
});

test("does not use an attachment's id as a path", () => {
  const attachment = { id: "..%2F..", fileName: "a.pdf", mime: PDF_MIME };

  expect(getCachePathSegments(attachment)[0]).toBe("_2F_");
});

test("shortens a name that the rules would refuse, at a whole character", () => {
  const file = { name: "🌊".repeat(200), mime: PDF_MIME, sizeBytes: 1 };

  expect(validateAttachment(file).fileName).toBe("🌊".repeat(127));
});
