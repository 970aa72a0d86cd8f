import { randomUUID } from "node:crypto";

import { fireEvent } from "@testing-library/react-native";
import dayjs from "dayjs";

import { createConnectionsQuery } from "#services/connections/connectionQueries";

import { buildInviteDocument } from "../../../dev/seed/documents.js";
import { generateCode } from "../../../functions/src/codes/generateCode.js";
import { buildConnection } from "../app/offlineAccounts.js";
import { readDocument, writeDocument } from "../firebase/adminFirestore.js";
import { waitForIdleChannels } from "../firebase/channelRequests.js";
import { createSignedInClient } from "../firebase/firebaseClient.js";

export function getInstantDaysAgo(dayCount) {
  return dayjs().subtract(dayCount, "day").toISOString();
}

/** Delivers `connections` to an app of `renderScreen`. */
export function setConnections(app, connections) {
  app.setQueryValue(createConnectionsQuery, connections);
}

export function buildEndedConnection(overrides) {
  return buildConnection({
    status: "ended",
    endedAt: new Date(),
    hasEndingNotice: true,
    ...overrides,
  });
}

/**
 * Makes the screens that an app of `renderScreen` opens next behave as online.
 * Its services stay offline, so no listener starts.
 */
export async function showScreensAsOnline(app) {
  // The services read `isOnline` when Auth reports its user.
  await app.firebase.auth.authStateReady();
  await app.findAllByRole("tab");
  jest.spyOn(app.adapters.connectivity, "isOnline").mockReturnValue(true);
}

/** Writes an open invite of `therapist`, and returns its document. */
export async function writeInvite(therapist, overrides) {
  const invite = buildInviteDocument({
    id: randomUUID(),
    inviteCode: generateCode(8),
    therapist,
    institutionName: therapist.institution.name,
    ...overrides,
  });
  await writeDocument(`connections/${invite.id}`, invite);
  return invite;
}

export async function readConnectionStatus(connectionId) {
  return (await readDocument(`connections/${connectionId}`))?.status;
}

/** Ends a connection from another device of `account`. */
export async function endConnection(account, connectionId) {
  const { callFunction } = await createSignedInClient(account);
  await waitForIdleChannels();
  await callFunction("endConnection", { connectionId });
}

export async function submitInviteCode(app, code) {
  await app.fill("Invite code", code);
  await app.press("Check code");
}

export async function openClientDetail(app, section = "Overview") {
  fireEvent.press(await app.findByLabelText("Robin"));
  await app.press(section, "radio");
}

export async function disconnectInSettings(app) {
  await app.press("Settings");
  await app.press("Disconnect from therapist");
  await app.press("Disconnect");
}
