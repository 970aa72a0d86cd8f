import { firestore } from "./functions.js";

// Each function stores a document as the app would, and returns its reference.

async function addDocument(collectionPath, fields) {
  const ref = firestore.collection(collectionPath).doc();
  await ref.set({ id: ref.id, ...fields });
  return ref;
}

export async function addSyncedRecord(user, collectionName, fields) {
  const counterRef = firestore.doc(
    `users/${user.id}/syncCounters/${collectionName}`,
  );
  const revision = ((await counterRef.get()).get("revision") ?? 0) + 1;
  await counterRef.set({ revision });
  return addDocument(`users/${user.id}/${collectionName}`, {
    revision,
    deviceId: "phone",
    saveIds: ["first-save"],
    isDeleted: false,
    ...fields,
  });
}

export function addSession({ client, therapist, connectionId }, status) {
  return addDocument("sessions", {
    connectionId,
    clientId: client.id,
    therapistId: therapist.id,
    activeTherapistId: therapist.id,
    scheduledAt: new Date(),
    status,
    endedAt: null,
  });
}

export function addNote(sessionRef, author, text) {
  return addDocument(`${sessionRef.path}/notes`, { authorId: author.id, text });
}

export function addAgendaTopic(sessionRef, author, text) {
  return addDocument(`${sessionRef.path}/agendaTopics`, {
    authorId: author.id,
    text,
  });
}

export function addMessage(connectionId, sender, fields) {
  return addDocument(`connections/${connectionId}/messages`, {
    connectionId,
    senderId: sender.id,
    body: "Hello",
    attachmentId: null,
    sentAt: new Date(),
    ...fields,
  });
}

export async function setReadReceipt(connectionId, reader, readAt) {
  const ref = firestore.doc(
    `connections/${connectionId}/readReceipts/${reader.id}`,
  );
  await ref.set({ readAt });
  return ref;
}

export async function addAttachment(
  connectionId,
  owner,
  { chunks = ["QUJD"], ...fields } = {},
) {
  const ref = await addDocument(`connections/${connectionId}/attachments`, {
    ownerId: owner.id,
    fileName: "plan.pdf",
    chunkCount: chunks.length,
    hasMessage: false,
    createdAt: new Date(),
    ...fields,
  });
  for (const [index, data] of chunks.entries()) {
    await ref.collection("chunks").doc(String(index)).set({ data });
  }
  return ref;
}

export function addNotice(user) {
  return addDocument(`users/${user.id}/notices`, { kind: "taskAssigned" });
}

export function addHelpTicket(user, fields) {
  return addDocument("helpTickets", {
    userId: user.id,
    subject: "Export",
    message: "Where do I find my export?",
    status: "open",
    ...fields,
  });
}

export function addPrivateNote({ client, therapist, connectionId }, text) {
  return firestore
    .collection(`users/${therapist.id}/privateNotes`)
    .add({ connectionId, clientId: client.id, text });
}
