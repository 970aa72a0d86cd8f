import { keyBy, sortBy } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";

import { queryTherapistProfiles } from "../../functions/src/account/queryTherapistProfiles.js";
import {
  OPERATOR_ID,
  writeAuditEvent,
} from "../../functions/src/audit/auditEvents.js";
import { closeUserConnections } from "../../functions/src/connections/closeConnection.js";
import { queryConnections } from "../../functions/src/connections/queryConnections.js";
import { createAction } from "../createAction.js";
import { readQuery, readUser, requireDocument } from "../documents.js";
import { formatTable } from "../format.js";
import { requireTherapistProfile } from "../users.js";
import { addResetCommand } from "./secondFactor.js";
import { addSuspensionCommands } from "./suspension.js";

async function readProfiles(firestore, institutionId) {
  if (institutionId === undefined) {
    return readQuery(firestore.collection("therapistProfiles"));
  }
  await requireDocument(firestore.collection("institutions"), institutionId);
  return readQuery(queryTherapistProfiles(firestore, institutionId));
}

async function readTherapist(firestore, profile) {
  const [user, connections] = await Promise.all([
    readUser(firestore, profile.userId),
    queryConnections(firestore, { id: profile.userId, role: "therapist" })
      .where("status", "==", "active")
      .count()
      .get(),
  ]);
  return { ...profile, ...user, clientCount: connections.data().count };
}

function formatStatus({ deactivatedAt, suspendedAt }) {
  if (deactivatedAt) {
    return "deactivated";
  }
  return suspendedAt ? "suspended" : "active";
}

function formatSecondFactor({ isSecondFactorRequired, secondFactorId }) {
  if (!isSecondFactorRequired) {
    return "off";
  }
  return secondFactorId ? "enrolled" : "pending";
}

export async function listTherapists(firestore, options) {
  const profiles = await readProfiles(firestore, options.institution);
  if (profiles.length === 0) {
    return ["No therapists."];
  }
  const institutionsById = keyBy(
    await readQuery(firestore.collection("institutions")),
    ({ id }) => id,
  );
  const therapists = await Promise.all(
    profiles.map((profile) => readTherapist(firestore, profile)),
  );
  return formatTable(
    [
      "ID",
      "E-MAIL",
      "STATUS",
      "CLIENTS",
      "INSTITUTION",
      "SECOND FACTOR",
      "NAME",
    ],
    sortBy(therapists, ["email"]).map((therapist) => [
      therapist.userId,
      therapist.email,
      formatStatus(therapist),
      String(therapist.clientCount),
      institutionsById[therapist.institutionId]?.name ?? "-",
      formatSecondFactor(therapist),
      therapist.displayName,
    ]),
  );
}

function markAsDeactivated(profileRef) {
  const { firestore, id } = profileRef;
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(profileRef)).get("deactivatedAt")) {
      return;
    }
    transaction.update(profileRef, {
      deactivatedAt: FieldValue.serverTimestamp(),
    });
    writeAuditEvent(transaction, firestore, {
      type: "therapistDeactivated",
      actorId: OPERATOR_ID,
      userIds: [id],
    });
  });
}

// Idempotent: a retry completes an interrupted run, and keeps `deactivatedAt`.
async function deactivateTherapist(firestore, idOrEmail) {
  const profile = await requireTherapistProfile(firestore, idOrEmail);
  const userId = profile.id;
  await markAsDeactivated(profile.ref);
  const { connectionCount, inviteCount } = await closeUserConnections(
    firestore,
    { userId, role: "therapist", endedBy: "operator" },
  );
  return [
    `Deactivated ${userId}. Connections ended: ${connectionCount}. Invites revoked: ${inviteCount}.`,
    `To keep them from registering again, run: institutions rotate-code ${profile.get("institutionId")}`,
  ];
}

export function addTherapistCommands(program, terminal) {
  const therapists = program
    .command("therapists")
    .description("list, suspend and deactivate therapists");

  therapists
    .command("list")
    .description("print every therapist with their number of clients")
    .option("--institution <id>", "only those of this institution")
    .action(createAction(listTherapists));

  therapists
    .command("deactivate")
    .description(
      "end a therapist's connections and invites, and block new ones",
    )
    .argument("<id-or-email>", "an id or address from `therapists list`")
    .action(createAction(deactivateTherapist));

  addSuspensionCommands(therapists);
  addResetCommand(therapists, terminal);
}
