import { serverTimestamp } from "firebase/firestore/lite";

// Each builder returns a document that the rules accept on top of FIXTURES.

export const INSTANT = "2027-02-10T08:30:00.000Z";
export const PAST_DATE = new Date("2020-02-10T08:30:00.000Z");
export const FUTURE_DATE = new Date("2999-02-10T08:30:00.000Z");
export const STORED_REVISION = 10;

export const buildTombstone = (overrides) => ({
  id: "new",
  revision: STORED_REVISION + 1,
  deviceId: "device",
  saveIds: ["save"],
  isDeleted: true,
  ...overrides,
});

const SYNC_FIELDS = buildTombstone({ isDeleted: false });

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

export const buildHelpTicket = (overrides) => ({
  id: "new",
  userId: "client",
  subject: "Reminders",
  message: "Can I change the sound?",
  status: "open",
  createdAt: serverTimestamp(),
  ...overrides,
});
