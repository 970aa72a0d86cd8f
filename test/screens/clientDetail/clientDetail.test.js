import { range } from "es-toolkit";
import { openURL } from "expo-linking";

import { FIRST_PAGE_SIZE } from "#blocks/clientDetail/ClientRegistrations";
import { RegistrationList } from "#blocks/journal/RegistrationList";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { readStoredText } from "../../support/app/appServices.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { buildConnection } from "../../support/app/offlineAccounts.js";
import { buildSummary } from "../../support/caseload/summaries.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  launchSection,
  renderClientDetail,
  renderSection,
} from "../../support/connections/clientDetail.js";
import {
  getInstantDaysAgo,
  setConnections,
} from "../../support/connections/connections.js";
import { deliverRegistrations } from "../../support/connections/sharedRecords.js";
import { readDocument } from "../../support/firebase/adminFirestore.js";
import { writeSyncedRecords } from "../../support/firebase/syncedRecords.js";
import {
  getTexts,
  waitForTextRemoval,
  writeRegistrations,
} from "../../support/journal/journal.js";

const CLIENT_PHONE = { phone: "+31 6 1234 5678", country: "NL" };

test("an entry leaves the screen when the client makes it private or deletes it", async () => {
  const { app, client } = await launchSection("Registrations", [
    { id: "first", text: "First entry" },
    { id: "second", text: "Second entry" },
  ]);
  await app.findByText("First entry");

  await writeSyncedRecords(client, "registrations", [
    { id: "first", isDeleted: true },
  ]);
  await waitForTextRemoval(app, "First entry");
  await writeRegistrations(client, [
    { id: "second", text: "Second entry", isPrivate: true },
  ]);

  expect(await app.findByText("No shared entries yet")).toBeVisible();
});

test("a type filter queries the server, so it finds an entry beyond the first page", async () => {
  const app = await renderSection("Registrations");
  await deliverRegistrations(app, { maxCount: FIRST_PAGE_SIZE }, [
    { text: "Recent entry" },
  ]);
  await app.findByText("Recent entry");

  await app.press("Thought");
  await deliverRegistrations(app, { fieldValues: { type: "thought" } }, [
    { type: "thought", text: "Old entry", occurredAt: getInstantDaysAgo(200) },
  ]);

  await app.findByText("Old entry");
  expect(getTexts(app, / entry$/)).toEqual(["Old entry"]);
});

test("loads older entries page by page", async () => {
  const { app } = await launchSection(
    "Registrations",
    range(FIRST_PAGE_SIZE + 5).map(() => ({})),
  );
  const countLoaded = () =>
    app.UNSAFE_getByType(RegistrationList).props.registrations.length;
  await waitUntil(() => expect(countLoaded()).toBe(FIRST_PAGE_SIZE));

  await app.press("Show older registrations");

  await waitUntil(() => expect(countLoaded()).toBe(FIRST_PAGE_SIZE + 5));
  expect(app.queryByText("Show older registrations")).toBeNull();
});

test("leaves out a malformed entry, and says so", async () => {
  const app = await renderSection("Registrations");

  await deliverRegistrations(app, { maxCount: FIRST_PAGE_SIZE }, [
    { text: "Valid entry" },
    { text: "Malformed entry", feelings: [{ length: 1 }, null] },
  ]);

  expect(await app.findByText(/^1 shared entry is damaged/)).toBeVisible();
  expect(getTexts(app, / entry$/)).toEqual(["Valid entry"]);
});

test("shows no entries while the therapist is offline", async () => {
  const { app } = await launchSection("Registrations", [{ text: "Entry" }]);
  await app.findByText("Entry");

  app.setOnline(false);

  expect(await app.findByText(/needs an internet connection/)).toBeVisible();
  expect(app.queryByText("Entry")).toBeNull();
});

test("the overview follows a new entry, and its lowest day opens with the text", async () => {
  const { app, client } = await launchSection("Overview", [{ mood: 8 }]);
  await app.findByText("1 registration");

  await writeRegistrations(client, [
    { mood: 2, text: "A hard day", occurredAt: getInstantDaysAgo(2) },
  ]);
  await app.press(/^Lowest day/);

  expect(await app.findByText("A hard day")).toBeVisible();
});

test("a client sees the therapist's view, without private entries or actions", async () => {
  const { client } = await createConnectedUsers();
  await writeRegistrations(client, [
    { text: "Shared entry", mood: 8 },
    { text: "Private entry", mood: 2, isPrivate: true },
  ]);
  const app = await launchApp({ account: client });
  await app.openTab("Therapy");

  await app.press("What my therapist sees");

  await app.findByLabelText("Average mood over 14 days: 8.0");
  expect(app.queryByText("End treatment")).toBeNull();
  await app.press("Registrations", "radio");
  await app.findByText("Shared entry");
  expect(app.queryByText("Private entry")).toBeNull();
  expect(await readStoredText(app, client)).not.toContain("sharedRecords");
});

test("a shared phone number is on the connection until the client removes it", async () => {
  const { client, connectionId } = await createConnectedUsers();
  const readPhone = async () =>
    (await readDocument(`connections/${connectionId}`)).clientPhone;
  const app = await launchApp({ account: client });
  await app.openTab("Therapy");
  await app.press("My phone number");
  await app.fill("Phone number", CLIENT_PHONE.phone);

  await app.press("Share number");

  await waitForTextRemoval(app, "Share number");
  await waitUntil(async () => expect(await readPhone()).toEqual(CLIENT_PHONE));
  await app.press("My phone number");
  await app.press("Stop sharing");
  await waitUntil(async () => expect(await readPhone()).toBeNull());
});

test("the therapist has a call button while a phone number is shared", async () => {
  const connection = buildConnection({ summary: buildSummary() });
  const app = await renderClientDetail({
    ...connection,
    clientPhone: CLIENT_PHONE,
  });

  await app.press("Call Robin, +31 6 1234 5678");

  expect(openURL).toHaveBeenLastCalledWith("tel:+31612345678");
  setConnections(app, [connection]);
  await waitForTextRemoval(app, "Call Robin");
});
