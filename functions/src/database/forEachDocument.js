const PAGE_SIZE = 50;

/**
 * Runs `operation(snapshot)` on each result of `query`, a page at a time. One
 * failure does not stop the others; all are thrown together at the end.
 */
export async function forEachDocument(query, operation) {
  const errors = [];
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map((snapshot) =>
        operation(snapshot).catch((error) => errors.push(error)),
      ),
    );
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `operation failed for ${errors.length} documents`,
    );
  }
}
