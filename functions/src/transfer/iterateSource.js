import { FieldPath } from "firebase-admin/firestore";

async function* iterateQuery(query, { startId, batchSize }) {
  const batchQuery = query.orderBy(FieldPath.documentId()).limit(batchSize);
  let batch = await (startId ? batchQuery.startAt(startId) : batchQuery).get();
  yield* batch.docs;
  while (batch.size === batchSize) {
    batch = await batchQuery.startAfter(batch.docs.at(-1)).get();
    yield* batch.docs;
  }
}

/**
 * Yields `{ snapshot, ids }` for each document of an export source, in id
 * order. `ids` has one document id for each level; pass it as `startIds` to
 * resume at that document. Ids only position the source's own queries, so no
 * value reaches another user's documents.
 */
export async function* iterateSource(
  [selectLevel, ...childLevels],
  { startIds, batchSize, parentRef },
) {
  const [startId, ...childStartIds] = startIds;
  const snapshots = iterateQuery(selectLevel(parentRef), {
    startId,
    batchSize,
  });
  for await (const snapshot of snapshots) {
    if (childLevels.length === 0) {
      yield { snapshot, ids: [snapshot.id] };
      continue;
    }
    const children = iterateSource(childLevels, {
      startIds: snapshot.id === startId ? childStartIds : [],
      batchSize,
      parentRef: snapshot.ref,
    });
    for await (const child of children) {
      yield { snapshot: child.snapshot, ids: [snapshot.id, ...child.ids] };
    }
  }
}
