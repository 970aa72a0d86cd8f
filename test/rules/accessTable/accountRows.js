import { updateDocument } from "../support/operations.js";

const SIGNED_IN = [
  "client",
  "therapist",
  "formerTherapist",
  "otherTherapist",
  "otherClient",
];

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
    allowed: { get: ["therapist"], update: ["therapist"] },
  },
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
  { path: "articles/sleep", allowed: { get: SIGNED_IN, list: SIGNED_IN } },
  {
    path: "syncCounters/articles",
    allowed: { get: SIGNED_IN, list: SIGNED_IN },
  },
  { path: "institutions/clinic", allowed: {} },
  { path: "signInCodes/stored", allowed: {} },
  { path: "rateLimits/stored", allowed: {} },
];
