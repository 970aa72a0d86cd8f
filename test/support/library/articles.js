/** Returns an article as the app stores it. */
export function buildArticle(id, overrides) {
  return {
    id,
    title: "Untitled",
    summary: "Summary.",
    category: "habits",
    feelings: [],
    body: "Text.",
    readingMinutes: 1,
    publishedAt: "2027-01-07T00:00:00.000Z",
    ...overrides,
  };
}
