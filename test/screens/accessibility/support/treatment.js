import { range } from "es-toolkit";

import { toDeviceDate } from "#domain/calendar";

import { IMAGE_SIGNATURES } from "../../../fakes/expoImageManipulator.js";
import { createConnectedUsers } from "../../../support/accounts.js";
import { writeDocument } from "../../../support/adminFirestore.js";
import {
  getInstantDaysAgo,
  writeInvite,
} from "../../../support/connections.js";
import { buildRegistration } from "../../../support/registrations.js";
import { writePlanItems } from "../../../support/safetyPlan.js";
import { writeServerNote, writeSession } from "../../../support/sessions.js";
import { writeSyncedRecords } from "../../../support/syncedRecords.js";
import { writeTasks } from "../../../support/taskActions.js";
import { buildSteps, buildTask } from "../../../support/tasks.js";

async function writeClientRecords({ client, therapist }) {
  const registrations = range(3).map((daysAgo) =>
    buildRegistration({
      clientId: client.id,
      occurredAt: getInstantDaysAgo(daysAgo),
      feelings: ["calm"],
    }),
  );
  await writeSyncedRecords(client, "registrations", registrations);
  await writeTasks(client, [
    buildTask({
      assignedBy: therapist.id,
      dueDate: toDeviceDate(new Date()),
      steps: buildSteps(["Put on shoes", "Step outside"]),
    }),
  ]);
  await writePlanItems(client, [
    {
      text: "Noor",
      phone: "020 123 4567",
      sharedWithTherapistId: therapist.id,
    },
  ]);
}

async function writePictureMessage({ therapist, connectionId }) {
  const bytes = IMAGE_SIGNATURES.png;
  const storagePath = `connections/${connectionId}/attachments/picture`;
  await writeDocument(storagePath, {
    id: "picture",
    ownerId: therapist.id,
    kind: "image",
    mime: "image/png",
    fileName: "Tidenote.png",
    sizeBytes: bytes.length,
    storagePath,
    chunkCount: 1,
    hasMessage: true,
    createdAt: new Date(),
  });
  await writeDocument(`${storagePath}/chunks/0`, {
    data: bytes.toString("base64"),
  });
  await writeDocument(`connections/${connectionId}/messages/message`, {
    id: "message",
    connectionId,
    senderId: therapist.id,
    body: "How was your week?",
    attachmentId: "picture",
    sentAt: new Date(),
  });
}

/** Returns a connected client and therapist, with records of every kind. */
export async function createTreatment() {
  const users = await createConnectedUsers();
  const { therapist } = users;
  await writeClientRecords(users);
  await writePictureMessage(users);
  await writeInvite(therapist, { invitedEmail: "noor@example.org" });
  const sessionId = await writeSession(users, {
    status: "live",
    agenda: "Sleep",
  });
  await writeServerNote(sessionId, { author: therapist, text: "Wakes at 3" });
  return users;
}
