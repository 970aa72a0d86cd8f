import { fireEvent } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { ROUTES } from "#constants/routes";
import { formatInviteCode } from "#domain/invites/invite";

import {
  createEmail,
  createTherapist,
} from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { buildInvite } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { allowErrors } from "../../support/app/reportedErrors.js";
import { enableTapGuard } from "../../support/app/tapGuard.js";
import { createTestDevice } from "../../support/app/testDevice.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  readConnectionStatus,
  writeInvite,
} from "../../support/connections/connections.js";
import { waitForMail } from "../../support/firebase/mailInbox.js";

const EMAIL_LABEL = "Client's e-mail address (optional)";
const CODE_PATTERN = /^\w{4}-\w{4}$/;

async function launchInviteTab(device) {
  const therapist = await createTherapist();
  const app = await launchApp({ account: therapist, device });
  await app.press("Invite a client");
  return { app, therapist };
}

async function renderWithInvite() {
  const invite = buildInvite("ACDEFHJK");
  const app = await renderScreen(ROUTES.INVITE, {
    role: "therapist",
    connections: [invite],
  });
  return { app, code: formatInviteCode(invite.inviteCode) };
}

test("mails a new code, and lists it with its expiry", async () => {
  const { app } = await launchInviteTab();
  const email = createEmail();
  await app.fill(EMAIL_LABEL, email);

  await app.press("Create code");

  expect(await app.findByText(/was e-mailed to/)).toBeVisible();
  expect(await app.findByText(`For ${email}`)).toBeVisible();
  expect(app.getByText(/^Expires: /)).toBeVisible();
  const code = app.getByText(CODE_PATTERN).props.children;
  expect((await waitForMail(email)).text).toContain(code.replace("-", ""));
});

test("a double tap on Create code creates one code", async () => {
  const device = createTestDevice();
  enableTapGuard(device.adapters);
  const { app } = await launchInviteTab(device);
  const button = await app.findByLabelText("Create code");
  app.adapters.clock.set(new Date());

  fireEvent.press(button);
  fireEvent.press(button);

  await app.findByText(CODE_PATTERN);
  await waitUntil(() => expect(button).not.toBeBusy());
  app.adapters.clock.advance(app.adapters.timeouts.doubleTapMs);
  const email = createEmail();
  await app.fill(EMAIL_LABEL, email);
  await app.press("Create code");
  await app.findByText(`For ${email}`);
  expect(app.getAllByText(CODE_PATTERN)).toHaveLength(2);
});

test("reports a failed mail, and still shows the code", async () => {
  const { app } = await launchInviteTab();
  await app.fill(EMAIL_LABEL, createEmail("undeliverable"));

  await app.press("Create code");

  expect(await app.findByText(/was not sent\. Code .+ still/)).toBeVisible();
  expect(await app.findByText(CODE_PATTERN)).toBeVisible();
});

test("keeps the address when creating a code offline", async () => {
  const app = await renderScreen(ROUTES.INVITE, { role: "therapist" });
  await app.fill(EMAIL_LABEL, "noor@example.org");

  await app.press("Create code");

  expect(await app.findByText(/Try again when you are online/)).toBeVisible();
  expect(app.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue(
    "noor@example.org",
  );
});

test("copies a code", async () => {
  const { app, code } = await renderWithInvite();

  await app.press(`Copy code ${code}`);

  expect(setStringAsync).toHaveBeenCalledWith(code);
});

test("says so when the clipboard refuses a code", async () => {
  allowErrors("system.copyText");
  setStringAsync.mockRejectedValueOnce(new Error("Clipboard unavailable"));
  const { app, code } = await renderWithInvite();

  await app.press(`Copy code ${code}`);

  expect(await app.findByText(/^That did not work/)).toBeVisible();
});

test("shares a code", async () => {
  const { app, code } = await renderWithInvite();

  await app.press(`Share code ${code}`);

  expect(app.adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(code),
  );
});

test("revokes a code after a confirmation", async () => {
  const { app, therapist } = await launchInviteTab();
  const invite = await writeInvite(therapist);
  const code = formatInviteCode(invite.inviteCode);
  await app.press(`Revoke code ${code}`);

  await app.press("Revoke code");

  expect(await app.findByText(/^No open invites/)).toBeVisible();
  expect(await readConnectionStatus(invite.id)).toBeUndefined();
});
