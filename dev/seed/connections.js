import dayjs from "dayjs";

import { buildConnectionDocument, buildInviteDocument } from "./documents.js";
import { DEV_INSTITUTION, DEV_INVITE_CODE, LOGINS } from "./logins.js";

const { client, therapist, formerTherapist } = LOGINS;
const institutionName = DEV_INSTITUTION.name;

const EARLIER_CONNECTION_ID = "earlier-connection";

const INVITES = [
  { inviteCode: DEV_INVITE_CODE, invitedEmail: null, daysAgo: 0 },
  { inviteCode: "W4VE7RUN", invitedEmail: "noor@example.org", daysAgo: 4 },
];

const EARLIER_MESSAGES = [
  {
    sender: formerTherapist,
    daysAgo: 57,
    body: "As we discussed, my colleague Sanne will take over. She will send you a new code.",
  },
  {
    sender: client,
    daysAgo: 56,
    body: "Thank you for everything. I'll keep up the morning walks.",
  },
];

const getPastDate = (daysAgo) => dayjs().subtract(daysAgo, "day").toDate();

async function seedInvite(firestore, { daysAgo, ...invite }) {
  const id = `invite-${invite.inviteCode}`;
  await firestore.doc(`connections/${id}`).set(
    buildInviteDocument({
      ...invite,
      id,
      therapist,
      institutionName,
      createdAt: getPastDate(daysAgo),
    }),
  );
}

async function seedEarlierSession(firestore) {
  const start = dayjs(getPastDate(58)).hour(10).startOf("hour");
  const sessionRef = firestore.doc("sessions/earlier-session");
  await sessionRef.set({
    id: sessionRef.id,
    connectionId: EARLIER_CONNECTION_ID,
    clientId: client.id,
    therapistId: formerTherapist.id,
    activeTherapistId: null,
    scheduledAt: start.toDate(),
    status: "ended",
    agenda: "Looking back, and the handover",
    videoUrl: null,
    startedAt: start.toDate(),
    endedAt: start.add(45, "minute").toDate(),
  });
  const noteRef = sessionRef.collection("notes").doc();
  await noteRef.set({
    id: noteRef.id,
    authorId: formerTherapist.id,
    text: "What helped most: a fixed time to get up, and a short walk before work. Still to work on: worrying at night.",
    createdAt: start.toDate(),
    updatedAt: start.toDate(),
  });
}

async function seedEarlierTreatment(firestore) {
  const connectionRef = firestore.doc(`connections/${EARLIER_CONNECTION_ID}`);
  await connectionRef.set({
    ...buildConnectionDocument({
      id: connectionRef.id,
      client,
      therapist: formerTherapist,
      institutionName,
      connectedAt: getPastDate(150),
    }),
    status: "ended",
    endedAt: getPastDate(55),
    endedBy: "client",
  });
  await connectionRef
    .collection("readReceipts")
    .doc(client.id)
    .set({ readAt: getPastDate(55) });
  for (const { sender, daysAgo, body } of EARLIER_MESSAGES) {
    const messageRef = connectionRef.collection("messages").doc();
    await messageRef.set({
      id: messageRef.id,
      connectionId: connectionRef.id,
      senderId: sender.id,
      body,
      attachmentId: null,
      sentAt: getPastDate(daysAgo),
    });
  }
  await seedEarlierSession(firestore);
}

export async function seedConnections({ firestore }) {
  for (const invite of INVITES) {
    await seedInvite(firestore, invite);
  }
  await seedEarlierTreatment(firestore);
}
