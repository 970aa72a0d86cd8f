import { getAuth } from "firebase-admin/auth";

import {
  buildConnectionDocument,
  buildInviteDocument,
  buildTherapistProfileDocument,
} from "../../dev/seed/documents.js";
import { createBackOffice } from "./support/backOffice.js";

let backOffice;

const finishRestore = (answer) =>
  backOffice.runWithInput(answer, "restore", "finish");
const readEpoch = async () => (await backOffice.readData("config/app")).epoch;
const isDeleted = async (userId) =>
  (await backOffice.readData(`users/${userId}`)).deletedAt !== null;

beforeEach(async () => {
  backOffice = createBackOffice();
  const { app, addUser, writeData } = backOffice;
  const members = {
    therapist: await addUser("sam", "therapist"),
    client: await addUser("deleted", "client"),
    institutionName: "East",
  };
  await getAuth(app).createUser({ uid: "sam" });
  await writeData(
    "therapistProfiles/sam",
    buildTherapistProfileDocument({ userId: "sam", institutionId: "east" }),
  );
  await writeData("users/deleted", { activeTherapistId: "sam" });
  await writeData(
    "connections/active",
    buildConnectionDocument({ id: "active", ...members }),
  );
  await writeData(
    "connections/invite",
    buildInviteDocument({ id: "invite", inviteCode: "code", ...members }),
  );
});

test("ends every connection and invite, and lists the therapists", async () => {
  const output = await finishRestore("no\n");

  const { readData } = backOffice;
  expect(await readData("connections/active")).toMatchObject({
    status: "ended",
  });
  expect(await readData("users/deleted")).toMatchObject({
    activeTherapistId: null,
  });
  expect(await readData("connections/invite")).toBeUndefined();
  expect(output).toMatch(/sam@example.org +active/);
});

test("raises the epoch above one that the backup has undone", async () => {
  await finishRestore("");
  const firstEpoch = await readEpoch();
  await backOffice.writeData("config/app", { epoch: 0 });

  await finishRestore("");

  expect(await readEpoch()).toBeGreaterThan(firstEpoch);
});

test.each([
  ["yes\n", true],
  ["no\n", false],
  ["", false],
])(
  "lists a user without an Auth account; after %j, the purge starts: %s",
  async (answer, expected) => {
    const output = await finishRestore(answer);

    expect(output).toMatch(/deleted +client +deleted@example.org/);
    expect(await isDeleted("deleted")).toBe(expected);
    expect(await isDeleted("sam")).toBe(false);
  },
);

test("logs the deletion of a purged user", async () => {
  await finishRestore("yes\n");

  expect(
    await backOffice.runCommand("audit", "list", "--user", "deleted"),
  ).toContain("accountDeleted");
});
