import { FieldPath, getFirestore } from "firebase-admin/firestore";

import { queryAuditEvents } from "../audit/auditEvents.js";
import { queryConnections } from "../connections/queryConnections.js";

/**
 * Returns, by collection name and in export order, where a user's records are.
 * A source is a list of functions, one for each level of nesting, that take
 * the parent document's reference and return a query.
 *
 * A client gets both sides of their chats and sessions. A therapist gets only
 * what they wrote there, and only while that connection is active.
 */
export function getExportSources(user) {
  const firestore = getFirestore();
  const isClient = user.role === "client";
  const documentId = FieldPath.documentId();

  const selectOwned = (name, ownerField) => () =>
    firestore.collection(name).where(ownerField, "==", user.id);
  const selectSynced = (name) => () =>
    firestore
      .collection(`users/${user.id}/${name}`)
      .where("isDeleted", "==", false);
  const selectShared = (name, authorField) => (parentRef) =>
    isClient
      ? parentRef.collection(name)
      : parentRef.collection(name).where(authorField, "==", user.id);

  const selectConnections = () => queryConnections(firestore, user);
  const selectChats = () =>
    isClient
      ? selectConnections()
      : selectConnections().where("status", "==", "active");
  const selectAttachments = selectShared("attachments", "ownerId");
  const selectChunks = (attachmentRef) => attachmentRef.collection("chunks");
  const selectSessions = selectOwned(
    "sessions",
    isClient ? "clientId" : "activeTherapistId",
  );

  return {
    users: [selectOwned("users", "id")],
    therapistProfiles: [selectOwned("therapistProfiles", "userId")],
    activities: [selectSynced("activities")],
    registrations: [selectSynced("registrations")],
    tasks: [selectSynced("tasks")],
    taskOccurrences: [selectSynced("taskOccurrences")],
    bookmarks: [selectSynced("bookmarks")],
    safetyPlanItems: [selectSynced("safetyPlanItems")],
    questionnaireResponses: [selectSynced("questionnaireResponses")],
    goals: [selectSynced("goals")],
    helpTickets: [selectOwned("helpTickets", "userId")],
    notices: [() => firestore.collection(`users/${user.id}/notices`)],
    privateNotes: [() => firestore.collection(`users/${user.id}/privateNotes`)],
    auditEvents: [() => queryAuditEvents(firestore, user.id)],
    connections: [selectConnections],
    sessions: [selectSessions],
    notes: [selectSessions, selectShared("notes", "authorId")],
    agendaTopics: [selectSessions, selectShared("agendaTopics", "authorId")],
    messages: [selectChats, selectShared("messages", "senderId")],
    readReceipts: [selectChats, selectShared("readReceipts", documentId)],
    attachments: [selectChats, selectAttachments],
    chunks: [selectChats, selectAttachments, selectChunks],
  };
}
