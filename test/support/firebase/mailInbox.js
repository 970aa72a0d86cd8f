import { TEST_ENVIRONMENT } from "../../../dev/emulators/environments.js";
import { waitUntil } from "../common/waitUntil.js";

/** Returns `{ recipients, subject, text, html, headerLines }`, oldest first. */
export async function listMails(address) {
  const query = `to=${encodeURIComponent(address)}`;
  const response = await fetch(
    `http://127.0.0.1:${TEST_ENVIRONMENT.ports.mailApi}/?${query}`,
  );
  return JSON.parse(await response.text());
}

/** Waits until `address` has `mailCount` mails, and returns the newest. */
export function waitForMail(address, { mailCount = 1 } = {}) {
  return waitUntil(async () => {
    const mails = await listMails(address);
    expect(mails.length).toBeGreaterThanOrEqual(mailCount);
    return mails.at(-1);
  });
}

export async function waitForSignInCode(address, options) {
  const { text } = await waitForMail(address, options);
  return text.match(/\b\d{6}\b/)[0];
}
