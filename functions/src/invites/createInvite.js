import { FieldValue, getFirestore, Timestamp } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { emailSchema } from "../callables/schemas.js";
import { generateCode } from "../codes/generateCode.js";
import { DAY_MS } from "../config/durations.js";
import { SMTP_PASSWORD } from "../config/params.js";
import { renderMail } from "../mail/renderMail.js";
import { sendMail } from "../mail/sendMail.js";
import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { findConnectionByCode } from "./invites.js";

export const INVITE_CODE_LENGTH = 8;
const INVITE_VALID_DAYS = 7;

const schema = z.object({ email: emailSchema.nullable().default(null) });

async function generateUnusedCode() {
  const inviteCode = generateCode(INVITE_CODE_LENGTH);
  return (await findConnectionByCode(inviteCode))
    ? generateUnusedCode()
    : inviteCode;
}

function buildInvite({ therapist, ...fields }) {
  return {
    ...fields,
    status: "pending",
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: Timestamp.fromMillis(Date.now() + INVITE_VALID_DAYS * DAY_MS),
    connectedAt: null,
    endedAt: null,
    endedBy: null,
    therapistId: therapist.id,
    therapistName: therapist.displayName,
    therapistEmail: therapist.email,
    clientId: null,
    clientName: null,
    clientEmail: null,
    lastMessageAt: null,
    unreadCounts: {},
    unreadMailSince: {},
  };
}

async function storeInvite(therapistId, invitedEmail) {
  const firestore = getFirestore();
  const connectionRef = firestore.collection("connections").doc();
  const inviteCode = await generateUnusedCode();

  return firestore.runTransaction(async (transaction) => {
    const [therapist, profile] = await transaction.getAll(
      firestore.doc(`users/${therapistId}`),
      firestore.doc(`therapistProfiles/${therapistId}`),
    );
    if (therapist.get("deletedAt") || profile.get("deactivatedAt")) {
      throw createCallableError(
        "therapist-deactivated",
        `Therapist ${therapistId} is deactivated`,
      );
    }
    const institution = await transaction.get(
      firestore.doc(`institutions/${profile.get("institutionId")}`),
    );
    const invite = buildInvite({
      id: connectionRef.id,
      inviteCode,
      invitedEmail,
      therapist: therapist.data(),
      institutionName: institution.get("name"),
    });
    transaction.create(connectionRef, invite);
    return invite;
  });
}

async function mailInvite(invite, language) {
  if (!invite.invitedEmail) {
    return "none";
  }
  const { isSent } = await sendMail({
    to: invite.invitedEmail,
    ...renderMail("invite", language, {
      ...invite,
      validDays: INVITE_VALID_DAYS,
    }),
  });
  return isSent ? "sent" : "failed";
}

export const createInvite = defineUserCallable(
  { role: "therapist", schema, secrets: [SMTP_PASSWORD] },
  async ({ user, input, ipAddress }) => {
    const invite = await runRateLimited(
      "createInvite",
      { subject: user.id, ipAddress },
      () => storeInvite(user.id, input.email),
    );
    const mailStatus = await mailInvite(invite, user.preferences.language);
    return { inviteCode: invite.inviteCode, mailStatus };
  },
);
