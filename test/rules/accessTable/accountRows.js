import { serverTimestamp } from "firebase/firestore/lite";

import { updateDocument } from "../support/operations.js";

const SIGNED_IN = [
  "client",
  "therapist",
  "formerTherapist",
  "otherTherapist",
  "otherClient",
];
const ANYONE = [...SIGNED_IN, "signedOut"];

export const ACCOUNT_ROWS = [
  {
    path: "users/client",
    filter: ({ userId }) => ({ activeTherapistId: userId }),
    update: (caller, path) =>
      updateDocument(caller, path, { displayName: "Sam" }),
    allowed: { get: ["client"], update: ["client"] },
  },
  {
    path: "users/therapist",
    update: (caller, path) =>
      updateDocument(caller, path, { displayName: "Sam" }),
    allowed: { get: ["therapist"], update: ["therapist"] },
  },
  {
    path: "users/client/notices/stored",
    update: (caller, path) =>
      updateDocument(caller, path, { isSeen: true, isMailed: false }),
    allowed: {
      get: ["client"],
      list: ["client"],
      update: ["client"],
      delete: ["client"],
    },
  },
  ...["therapist", "formerTherapist"].map((authorId) => ({
    path: `users/${authorId}/privateNotes/stored`,
    update: (caller, path) =>
      updateDocument(caller, path, {
        text: "Edited",
        updatedAt: serverTimestamp(),
      }),
    allowed: {
      get: [authorId],
      list: [authorId],
      create: [authorId],
      update: [authorId],
      delete: [authorId],
    },
  })),
  {
    path: "therapistProfiles/therapist",
    update: (caller, path) =>
      updateDocument(caller, path, { availabilityNote: "Away" }),
    allowed: { get: ["client", "therapist"], update: ["therapist"] },
  },
  {
    path: "therapistProfiles/formerTherapist",
    allowed: { get: ["formerTherapist"], update: ["formerTherapist"] },
  },
  {
    path: "helpTickets/stored",
    filter: () => ({ userId: "client" }),
    allowed: { get: ["client"], list: ["client"], create: ["client"] },
  },
  { path: "config/app", allowed: { get: ANYONE, list: ANYONE } },
  { path: "articles/sleep", allowed: { get: SIGNED_IN, list: SIGNED_IN } },
  {
    path: "questionnaires/harbour",
    allowed: { get: SIGNED_IN, list: SIGNED_IN },
  },
  {
    path: "syncCounters/articles",
    allowed: { get: SIGNED_IN, list: SIGNED_IN },
  },
  { path: "institutions/clinic", allowed: {} },
  { path: "signInCodes/stored", allowed: {} },
  { path: "auditEvents/stored", allowed: {} },
  { path: "users/therapist/secondFactors/stored", allowed: {} },
  { path: "rateLimits/stored", allowed: {} },
  { path: "deletedAccounts/stored", allowed: {} },
];
