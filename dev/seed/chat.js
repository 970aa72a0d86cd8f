import dayjs from "dayjs";

import { buildTextPdf, drawSunrisePng } from "./chatFiles.js";
import { CONNECTED_CLIENTS, getConnectionId, LOGINS } from "./logins.js";

const { therapist } = LOGINS;
const [robin, amira, jonas] = CONNECTED_CLIENTS;

const AVAILABILITY_NOTE =
  "I read messages on Monday, Tuesday and Thursday, from 9:00 to 17:00. On other days, call the Harbour Clinic front desk. Outside office hours, call your GP's out-of-hours service.";

const ABSENCE = {
  startDate: dayjs().add(7, "day").format("YYYY-MM-DD"),
  endDate: dayjs().add(13, "day").format("YYYY-MM-DD"),
  colleagueName: "Daan Mulder",
  colleaguePhone: "020 000 0000",
  countryCode: "NL",
};

const WORKSHEET = {
  kind: "file",
  mime: "application/pdf",
  fileName: "Worry time.pdf",
  bytes: buildTextPdf([
    "Worry time",
    "1. Choose 15 minutes a day, well before bed.",
    "2. When a worry comes earlier, write down one line and leave it.",
    "3. At worry time, read the list. Which ones still matter?",
    "4. For each of those, note one small next step.",
  ]),
};

const PHOTO = {
  kind: "image",
  mime: "image/png",
  fileName: "Tidenote.png",
  bytes: drawSunrisePng(),
};

const CHATS = [
  {
    client: robin,
    messages: [
      {
        sender: robin,
        hoursAgo: 76,
        body: "I lay awake until three again, going over the team meeting. Is there something I can try before we next meet?",
      },
      {
        sender: therapist,
        hoursAgo: 73,
        body: "That sounds exhausting. Here is the exercise we talked about.",
        file: WORKSHEET,
      },
      { sender: robin, hoursAgo: 72, body: "Thank you, I'll start tonight." },
      {
        sender: robin,
        hoursAgo: 25,
        body: "Slept six hours, and made it to the beach before work.",
        file: PHOTO,
      },
      {
        sender: therapist,
        hoursAgo: 2,
        body: "What a view. I'm glad you went, Robin. This is for the other nights.",
        reference: { type: "article", id: "awake-at-three" },
        isUnread: true,
      },
      {
        sender: therapist,
        hoursAgo: 2,
        body: "Could you note how you felt before and after? We can look at it together.",
        isUnread: true,
      },
    ],
  },
  {
    client: amira,
    messages: [
      {
        sender: therapist,
        hoursAgo: 28,
        body: "How did the train journey go? The quiet times are on https://example.org/trains",
      },
      {
        sender: amira,
        hoursAgo: 1,
        body: "I stayed on for three stops!",
        isUnread: true,
      },
      {
        sender: amira,
        hoursAgo: 1,
        body: "My heart was racing, but it passed, like you said.",
        isUnread: true,
      },
    ],
  },
  {
    client: jonas,
    messages: [
      {
        sender: jonas,
        hoursAgo: 30,
        body: "My shifts have changed. Could we meet an hour later next time?",
        isUnread: true,
      },
    ],
  },
];

/** `file` must fit in one chunk. */
async function seedAttachment(connectionRef, { file, sender, sentAt }) {
  const { bytes, ...description } = file;
  const attachmentRef = connectionRef.collection("attachments").doc();
  await attachmentRef.set({
    ...description,
    id: attachmentRef.id,
    ownerId: sender.id,
    sizeBytes: bytes.length,
    storagePath: attachmentRef.path,
    chunkCount: 1,
    hasMessage: true,
    createdAt: sentAt,
  });
  await attachmentRef
    .collection("chunks")
    .doc("0")
    .set({ data: bytes.toString("base64") });
  return attachmentRef.id;
}

async function seedMessage(connectionRef, message) {
  const messageRef = connectionRef.collection("messages").doc();
  await messageRef.set({
    id: messageRef.id,
    connectionId: connectionRef.id,
    senderId: message.sender.id,
    body: message.body,
    attachmentId: message.file
      ? await seedAttachment(connectionRef, message)
      : null,
    ...(message.reference && { reference: message.reference }),
    sentAt: message.sentAt,
  });
}

async function seedChat(firestore, chat) {
  const connectionRef = firestore.doc(
    `connections/${getConnectionId(chat.client)}`,
  );
  const now = dayjs().startOf("minute");
  const messages = chat.messages.map((message, index) => ({
    ...message,
    sentAt: now.subtract(message.hoursAgo, "hour").second(index).toDate(),
  }));
  const lastRead = messages.findLast(({ isUnread }) => !isUnread);

  for (const reader of lastRead ? [chat.client, therapist] : []) {
    await connectionRef
      .collection("readReceipts")
      .doc(reader.id)
      .set({ readAt: lastRead.sentAt });
  }
  for (const message of messages) {
    await seedMessage(connectionRef, message);
  }
}

/** The message trigger derives each connection's unread counts. */
export async function seedChats({ firestore }) {
  await firestore
    .doc(`therapistProfiles/${therapist.id}`)
    .update({ availabilityNote: AVAILABILITY_NOTE, absence: ABSENCE });
  for (const chat of CHATS) {
    await seedChat(firestore, chat);
  }
}
