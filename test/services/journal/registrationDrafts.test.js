import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { createDraftStore } from "#services/drafts/createDraftStore";
import {
  findDraftOriginal,
  getRegistrationDraftKey,
} from "#services/journal/registrationDrafts";

import { createTestStorage } from "../collections/testStorage.js";

test("the original of a resumed draft gets the collection's defaults", async () => {
  const drafts = createDraftStore(createTestStorage());
  const registrations = { definition: COLLECTION_DEFINITIONS.registrations };
  await drafts.saveDraft(getRegistrationDraftKey("first"), {
    original: { id: "first", revision: 3 },
  });

  const original = findDraftOriginal(
    { drafts, collections: { registrations } },
    { registrationId: "first" },
  );

  expect(original).toMatchObject({ revision: 3, thoughtRecord: null });
});
