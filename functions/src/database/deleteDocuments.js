async function deleteSubcollections(documentRef) {
  for (const collection of await documentRef.listCollections()) {
    await documentRef.firestore.recursiveDelete(collection);
  }
}

/**
 * Deletes a document after its subcollections, so that a query still finds
 * the document if the deletion is interrupted.
 */
export async function deleteDocumentTree(documentRef) {
  await deleteSubcollections(documentRef);
  await documentRef.delete();
}
