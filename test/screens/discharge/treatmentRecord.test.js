import { fireEvent } from "@testing-library/react-native";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { getAppServices } from "../../support/app/launchRoute.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { openClientDetail } from "../../support/connections/connections.js";
import { writeDocument } from "../../support/firebase/adminFirestore.js";
import { writeSyncedRecords } from "../../support/firebase/syncedRecords.js";
import { waitForTextRemoval } from "../../support/journal/journal.js";
import { buildGoal } from "../../support/progress/progress.js";
import {
  writeServerNote,
  writeSession,
} from "../../support/sessions/sessions.js";
import { lockApp } from "../../support/settings/settings.js";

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

test.each([
  ["the app has locked", lockApp],
  [
    "its sheet was closed",
    (app) => fireEvent.press(app.getAllByLabelText("Close")[0]),
  ],
])(
  "a record that is printed after %s opens no share sheet",
  async (_, interrupt) => {
    const { therapist } = await createConnectedUsers();
    const app = await launchApp({ account: therapist });
    const { printer, sharing, fileSystem } = app.adapters;
    const printToFile = printer.printToFile.getMockImplementation();
    let finishPrinting;
    printer.printToFile.mockImplementation(async (html) => {
      await new Promise((resolve) => (finishPrinting = resolve));
      return printToFile(html);
    });
    await openClientDetail(app);
    await app.press("Treatment record");
    await app.press("Share PDF");
    await waitUntil(() => expect(printer.printToFile).toHaveBeenCalled());

    await interrupt(app);
    finishPrinting();

    const { queryClient } =
      getAppServices(app).account.store.getState().userServices;
    await waitUntil(() => {
      expect(fileSystem.listUris()).toHaveLength(1);
      expect(queryClient.isMutating()).toBe(0);
    });
    expect(sharing.shareFile).not.toHaveBeenCalled();
  },
);
