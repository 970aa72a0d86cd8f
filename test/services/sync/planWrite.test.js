import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { planWrite } from "#services/sync/planWrite";

import { buildSafetyPlanItem } from "./support/records.js";

const ITEM = buildSafetyPlanItem(
  { id: "client" },
  { sharedWithTherapistId: "sam", isDeleted: false },
);

function planReconciliation(recordFields, documentFields) {
  return planWrite({
    record: { ...ITEM, saveId: "new", isRequeued: true, ...recordFields },
    document: { ...ITEM, ...documentFields },
    deviceId: "phone",
    definition: COLLECTION_DEFINITIONS.safetyPlanItems,
  });
}

test("replaces a backup's item that the restore has unshared, and keeps it unshared", () => {
  const writes = planReconciliation(
    { text: "Edited", revision: 2, serverSaveIds: ["first", "edit"] },
    {
      sharedWithTherapistId: null,
      revision: 2,
      deviceId: "server",
      saveIds: ["first", "unshare"],
    },
  );

  expect(writes).toMatchObject([
    { text: "Edited", sharedWithTherapistId: null },
  ]);
});

test("keeps both texts unshared if a format 1 record differs from the backup", () => {
  const writes = planReconciliation(
    { text: "Edited", revision: 2 },
    { revision: 1, saveIds: ["first"] },
  );

  expect(writes).toMatchObject([
    { text: "Original", sharedWithTherapistId: null },
    { text: "Edited", sharedWithTherapistId: null },
  ]);
});
