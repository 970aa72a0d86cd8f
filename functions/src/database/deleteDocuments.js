export async function deleteSubcollections(documentRef) {
  for (const collection of await documentRef.listCollections()) {
    await documentRef.firestore.recursiveDelete(collection);
  }
}

/**
 * Deletes a document after everything under it, so that a query still finds
 * the document if the deletion is cut short.
 */
export async function deleteDocumentTree(documentRef) {
  await deleteSubcollections(documentRef);
  await documentRef.delete();
}
