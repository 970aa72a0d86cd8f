import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import { formatInviteCode } from "#domain/invite";

import { createEmail, createTherapist } from "../../support/accounts.js";
import {
  readConnectionStatus,
  writeInvite,
} from "../../support/connections.js";
import { launchApp } from "../../support/launchApp.jsx";
import { waitForMail } from "../../support/mailInbox.js";

const EMAIL_LABEL = "Client's e-mail address (optional)";
const CODE_PATTERN = /^\w{4}-\w{4}$/;

async function launchInviteTab() {
  const therapist = await createTherapist();
  const app = await launchApp({ account: therapist });
  await app.press("Invite a client");
  return { app, therapist };
}

async function launchWithInvite() {
  const { app, therapist } = await launchInviteTab();
  const invite = await writeInvite(therapist);
  return { app, invite, code: formatInviteCode(invite.inviteCode) };
}

test("mails a new code, and lists it with its expiry", async () => {
  const { app } = await launchInviteTab();
  const email = createEmail();
  await app.fill(EMAIL_LABEL, email);

  await app.press("Create code");

  expect(await app.findByText(/was e-mailed to/)).toBeVisible();
  expect(app.getByText(`For ${email}`)).toBeVisible();
  expect(app.getByText(/^Expires: /)).toBeVisible();
  const code = app.getByText(CODE_PATTERN).props.children;
  expect((await waitForMail(email)).text).toContain(code.replace("-", ""));
});

test("reports a failed mail, and still shows the code", async () => {
  const { app } = await launchInviteTab();
  await app.fill(EMAIL_LABEL, createEmail("undeliverable"));

  await app.press("Create code");

  expect(await app.findByText(/was not sent\. Code .+ still/)).toBeVisible();
  expect(app.getByText(CODE_PATTERN)).toBeVisible();
});

test("keeps the address when creating a code offline", async () => {
  const { app } = await launchInviteTab();
  await app.fill(EMAIL_LABEL, "noor@example.org");
  app.setOnline(false);

  await app.press("Create code");

  expect(await app.findByText(/Try again when you are online/)).toBeVisible();
  expect(app.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue(
    "noor@example.org",
  );
});

test("copies a code", async () => {
  const { app, code } = await launchWithInvite();

  await app.press(`Copy code ${code}`);

  expect(setStringAsync).toHaveBeenCalledWith(code);
});

test("says so when the clipboard refuses a code", async () => {
  setStringAsync.mockRejectedValueOnce(new Error("Clipboard unavailable"));
  const { app, code } = await launchWithInvite();

  await app.press(`Copy code ${code}`);

  expect(await app.findByText(/^That did not work/)).toBeVisible();
});

test("shares a code", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({});
  const { app, code } = await launchWithInvite();

  await app.press(`Share code ${code}`);

  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringContaining(code),
  });
});

test("revokes a code after a confirmation", async () => {
  const { app, invite, code } = await launchWithInvite();
  await app.press(`Revoke code ${code}`);

  await app.press("Revoke code");

  expect(await app.findByText(/^No open invites/)).toBeVisible();
  expect(await readConnectionStatus(invite.id)).toBeUndefined();
});
