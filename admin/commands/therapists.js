import { keyBy, sortBy } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";

import { closeUserConnections } from "../../functions/src/connections/closeConnection.js";
import { queryConnections } from "../../functions/src/connections/queryConnections.js";
import { createAction } from "../createAction.js";
import { readQuery, readUser, requireDocument } from "../documents.js";
import { formatTable } from "../format.js";

async function readProfiles(firestore, institutionId) {
  const profiles = firestore.collection("therapistProfiles");
  if (institutionId === undefined) {
    return readQuery(profiles);
  }
  await requireDocument(firestore.collection("institutions"), institutionId);
  return readQuery(profiles.where("institutionId", "==", institutionId));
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

async function listTherapists(firestore, options) {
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
    ["ID", "E-MAIL", "STATUS", "CLIENTS", "INSTITUTION", "NAME"],
    sortBy(therapists, ["email"]).map((therapist) => [
      therapist.userId,
      therapist.email,
      therapist.deactivatedAt ? "deactivated" : "active",
      String(therapist.clientCount),
      institutionsById[therapist.institutionId]?.name ?? "-",
      therapist.displayName,
    ]),
  );
}

async function resolveUserId(firestore, idOrEmail) {
  if (!idOrEmail.includes("@")) {
    return idOrEmail;
  }
  const email = idOrEmail.trim().toLowerCase();
  const users = await readQuery(
    firestore.collection("users").where("email", "==", email),
  );
  const therapist = users.find(
    ({ role, deletedAt }) => role === "therapist" && !deletedAt,
  );
  if (!therapist) {
    throw new Error(`no therapist has the address ${email}`);
  }
  return therapist.id;
}

// Repeating it finishes an interrupted run, and keeps the first deactivatedAt.
async function deactivateTherapist(firestore, idOrEmail) {
  const userId = await resolveUserId(firestore, idOrEmail);
  const profile = await requireDocument(
    firestore.collection("therapistProfiles"),
    userId,
  );
  if (!profile.get("deactivatedAt")) {
    await profile.ref.update({ deactivatedAt: FieldValue.serverTimestamp() });
  }
  const { connectionCount, inviteCount } = await closeUserConnections(
    firestore,
    { userId, role: "therapist", endedBy: "operator" },
  );
  return [
    `Deactivated ${userId}. Connections ended: ${connectionCount}. Invites revoked: ${inviteCount}.`,
    `To keep them from registering again, run: institutions rotate-code ${profile.get("institutionId")}`,
  ];
}

export function addTherapistCommands(program) {
  const therapists = program
    .command("therapists")
    .description("list and deactivate therapists");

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
}
