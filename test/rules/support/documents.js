import { serverTimestamp } from "firebase/firestore/lite";

import * as progress from "../../support/progress/progress.js";

// Each builder returns a document that the rules accept on top of FIXTURES.

export const INSTANT = "2027-02-10T08:30:00.000Z";
export const PAST_DATE = new Date("2020-02-10T08:30:00.000Z");
export const FUTURE_DATE = new Date("2999-02-10T08:30:00.000Z");
export const ACTIVITY_ID = "0b6f3c1e-7d52-4a8e-9c41-5e2a8f6d7b90";
export const STORED_REVISION = 10;

export const buildTombstone = (overrides) => ({
  id: "new",
  revision: STORED_REVISION + 1,
  deviceId: "device",
  saveIds: ["save"],
  isDeleted: true,
  ...overrides,
});

export const SYNC_FIELDS = buildTombstone({ isDeleted: false });

export const buildRegistration = (overrides) => ({
  ...SYNC_FIELDS,
  clientId: "client",
  type: "feeling",
  mood: 7,
  feelings: ["calm"],
  text: "A walk by the sea.",
  situation: null,
  occurredAt: INSTANT,
  utcOffsetMinutes: 60,
  updatedAt: INSTANT,
  isPrivate: false,
  conflictOfId: null,
  thoughtRecord: null,
  ...overrides,
});

export const buildActivity = (overrides) => ({
  ...SYNC_FIELDS,
  id: ACTIVITY_ID,
  name: "Choir",
  isHidden: false,
  ...overrides,
});

export const buildTask = (overrides) => ({
  ...SYNC_FIELDS,
  ownerId: "client",
  assignedBy: null,
  seriesId: overrides?.id ?? "new",
  title: "Take a short walk",
  dueDate: "2027-02-10",
  dueTime: null,
  repeat: "none",
  status: "open",
  completedAt: null,
  steps: [{ id: "step", text: "Put on shoes", done: false }],
  isHidden: false,
  updatedAt: INSTANT,
  ...overrides,
});

export const buildTaskOccurrence = (overrides) => ({
  ...SYNC_FIELDS,
  id: `${overrides?.seriesId ?? "new"}_2027-02-10`,
  ownerId: "client",
  assignedBy: null,
  seriesId: "new",
  date: "2027-02-10",
  doneStepIds: [],
  stepCount: 0,
  completionTimes: [INSTANT],
  attempts: [],
  originalTexts: [],
  updatedAt: INSTANT,
  ...overrides,
});

export const buildBookmark = (overrides) => ({
  ...SYNC_FIELDS,
  userId: "client",
  articleId: overrides?.id ?? "new",
  savedAt: INSTANT,
  ...overrides,
});

export const buildSafetyPlanItem = (overrides) => ({
  ...SYNC_FIELDS,
  ownerId: "client",
  section: "contacts",
  text: "My sister",
  phone: null,
  sharedWithTherapistId: null,
  createdAt: INSTANT,
  updatedAt: INSTANT,
  ...overrides,
});

export const buildQuestionnaireResponse = (overrides) =>
  progress.buildResponse({ ...SYNC_FIELDS, ...overrides });

export const buildGoal = (overrides) =>
  progress.buildGoal({ ...SYNC_FIELDS, ...overrides });

export const buildPreferences = () => ({
  language: "en",
  isUnreadMailEnabled: true,
  crisisCountry: null,
  customCrisisPhone: null,
});

export const buildMessage = (overrides) => ({
  id: "new",
  connectionId: "active",
  senderId: "client",
  body: "See you on Monday.",
  attachmentId: null,
  sentAt: serverTimestamp(),
  ...overrides,
});

export const buildAttachment = ({
  id = "new",
  connectionId = "active",
  ...overrides
} = {}) => ({
  id,
  ownerId: "client",
  kind: "image",
  mime: "image/jpeg",
  sizeBytes: 600_000,
  fileName: "sea.jpg",
  storagePath: `connections/${connectionId}/attachments/${id}`,
  chunkCount: 2,
  hasMessage: false,
  createdAt: serverTimestamp(),
  ...overrides,
});

export const buildChunk = () => ({ data: "AAAA" });

export const buildSession = (overrides) => ({
  id: "new",
  connectionId: "active",
  clientId: "client",
  therapistId: "therapist",
  activeTherapistId: overrides?.therapistId ?? "therapist",
  scheduledAt: FUTURE_DATE,
  status: "scheduled",
  agenda: "Sleep",
  videoUrl: null,
  startedAt: null,
  endedAt: null,
  ...overrides,
});

export const buildAgendaTopic = (overrides) => ({
  id: "new",
  authorId: "client",
  text: "Work",
  createdAt: serverTimestamp(),
  ...overrides,
});

export const buildNote = (overrides) =>
  buildAgendaTopic({ updatedAt: serverTimestamp(), ...overrides });

export const buildPrivateNote = (overrides) => ({
  id: "new",
  connectionId: "active",
  clientId: "client",
  sessionId: null,
  text: "A hypothesis",
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
  ...overrides,
});

export const buildHelpTicket = (overrides) => ({
  id: "new",
  userId: "client",
  subject: "Reminders",
  message: "Can I change the sound?",
  status: "open",
  createdAt: serverTimestamp(),
  ...overrides,
});
