import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { planWrite } from "#services/sync/planWrite";

import { createOneDevice, editRecord, syncInOrder } from "./support/devices.js";
import { createFirestoreServer } from "./support/firestoreServer.js";
import { createMemoryServer } from "./support/memoryServer.js";
import {
  buildRegistration,
  buildSafetyPlanItem,
  buildTask,
} from "./support/records.js";

const ID = "series";
const ANSWERS = {
  evidenceFor: "One",
  evidenceAgainst: "",
  balancedThought: "",
  moodAfter: null,
};

describe.each([
  {
    name: "registrations",
    buildRecord: (client, fields) =>
      buildRegistration(client, { thoughtRecord: ANSWERS, ...fields }),
    getNewerFields: (energy) => ({
      energy,
      thoughtRecord: { ...ANSWERS, energy },
    }),
    changes: { text: "Edited" },
  },
  {
    name: "tasks",
    buildRecord: buildTask,
    getNewerFields: (energy) => ({
      energy,
      steps: [{ id: "step", text: "One", done: false, energy }],
    }),
    changes: { title: "Edited" },
  },
  {
    name: "safetyPlanItems",
    buildRecord: buildSafetyPlanItem,
    getNewerFields: (energy) => ({ energy }),
    changes: { text: "Edited" },
  },
])(
  "an unknown field of $name",
  ({ name, buildRecord, getNewerFields, changes }) => {
    let server;
    let phone;

    function writeAsNewerApp(fields) {
      return server.writeRecords(name, [
        buildRecord(server.client, { id: ID, ...fields }),
      ]);
    }

    async function readServerRecord() {
      const documents = await server.readDocuments(name);
      return documents.find(({ id }) => id === ID);
    }

    test("survives an edit", async () => {
      ({ server, phone } = await createOneDevice(createFirestoreServer, [
        name,
      ]));
      await writeAsNewerApp(getNewerFields(1));
      await syncInOrder(phone);

      await editRecord(phone[name], ID, changes);
      await syncInOrder(phone);

      expect(await readServerRecord()).toMatchObject({
        ...getNewerFields(1),
        ...changes,
      });
    });

    test.each([
      ["added", {}],
      ["changed", getNewerFields(1)],
    ])(
      "survives a conflict with the device that %s it",
      async (_, baseFields) => {
        ({ server, phone } = await createOneDevice(createMemoryServer, [name]));
        await writeAsNewerApp(baseFields);
        await syncInOrder(phone);
        await editRecord(phone[name], ID, changes);
        await writeAsNewerApp(getNewerFields(2));

        await syncInOrder(phone);

        expect(await readServerRecord()).toMatchObject({
          ...getNewerFields(2),
          ...changes,
        });
      },
    );
  },
);

test("a displaced thought record keeps its answers and its unknown fields", () => {
  const record = buildRegistration({ id: "client" }, { revision: 1 });
  const thoughtRecord = { ...ANSWERS, energy: 2 };

  const [resolved, copy] = planWrite({
    record,
    document: { ...record, thoughtRecord, revision: 2, saveIds: [] },
    deviceId: "phone",
    definition: COLLECTION_DEFINITIONS.registrations,
  });

  expect(copy.thoughtRecord).toEqual(ANSWERS);
  expect(resolved.thoughtRecord.energy).toBe(2);
});
