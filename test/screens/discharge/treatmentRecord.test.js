import { createConnectedUsers } from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { openClientDetail } from "../../support/connections/connections.js";
import { writeDocument } from "../../support/firebase/adminFirestore.js";
import { writeSyncedRecords } from "../../support/firebase/syncedRecords.js";
import { waitForTextRemoval } from "../../support/journal/journal.js";
import { buildGoal } from "../../support/progress/progress.js";
import {
  writeServerNote,
  writeSession,
} from "../../support/sessions/sessions.js";

function writePrivateNote({ client, therapist }, connectionId, text) {
  return writeDocument(`users/${therapist.id}/privateNotes/${connectionId}`, {
    id: connectionId,
    connectionId,
    clientId: client.id,
    sessionId: null,
    text,
    createdAt: new Date(),
    updatedAt: new Date(),
  });
}

async function writeTreatment() {
  const users = await createConnectedUsers();
  const sessionId = await writeSession(users, { status: "ended" });
  await writeServerNote(sessionId, {
    author: users.client,
    text: "Slept <6 hours",
  });
  await writeSession(users, {
    status: "ended",
    startedAt: null,
    endedAt: null,
    cancelledAt: new Date(),
    isMissed: true,
  });
  await writePrivateNote(users, users.connectionId, "A hunch");
  await writePrivateNote(users, "earlier-connection", "An earlier treatment");
  await writeSyncedRecords(users.client, "goals", [
    buildGoal({ text: "A shared goal" }),
    buildGoal({ text: "A private goal", isPrivate: true }),
  ]);
  return users;
}

test("the record holds what is shared, and private notes only when they are chosen", async () => {
  const { therapist } = await writeTreatment();
  const app = await launchApp({ account: therapist });
  await openClientDetail(app);

  await app.press("Treatment record");
  await app.press("Include my private notes", "switch");
  await app.press("Share PDF");
  await waitForTextRemoval(app, "Share PDF");
  await app.press("Treatment record");
  await app.press("Share PDF");
  await waitForTextRemoval(app, "Share PDF");

  const [[fullRecord], [record]] = app.adapters.printer.printToFile.mock.calls;
  expect(record).toMatch(/1 held, 1 missed.*A shared goal.*Slept &lt;6 hours/s);
  expect(record).not.toContain("A hunch");
  expect(fullRecord).toContain("A hunch");
  expect(fullRecord).not.toMatch(/A private goal|An earlier treatment/);
});
