import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";

/** The collections under `users/{uid}`, which their owner writes. */
export const OWN_COLLECTION_NAMES = Object.keys(COLLECTION_DEFINITIONS).filter(
  (name) => !COLLECTION_DEFINITIONS[name].isTopLevel,
);
