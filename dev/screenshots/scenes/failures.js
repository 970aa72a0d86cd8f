import dayjs from "dayjs";

import { DEV_PASSWORD, getConnectedClient, LOGINS } from "../../seed/logins.js";

/** Runs in the page, where AsyncStorage writes to `localStorage`. */
function failStorageWrites() {
  Storage.prototype.setItem = () => {
    throw new Error("The storage is full");
  };
}

export const scenes = [
  {
    name: "failed-sign-in",
    async open({ press, fill, waitForText }) {
      await press("account:signIn");
      await fill("account:email", LOGINS.client.email);
      await fill("account:password", `not ${DEV_PASSWORD}`);
      await press("account:signIn");
      await waitForText("errors:reasons.invalid-credentials");
    },
  },
  {
    name: "rate-limited",
    async open({ page, press, fill, waitForText }) {
      const retryAt = dayjs().add(1, "day").toISOString();
      const error = {
        status: "RESOURCE_EXHAUSTED",
        details: { reason: "rate-limited", retryAt },
      };
      await page.route(/requestSignInCode/, (route) =>
        route.fulfill({ status: 429, json: { error } }),
      );
      await press("account:signIn");
      await fill("account:email", LOGINS.client.email);
      await press("account:useCode");
      await press("account:code.send");
      await waitForText(/\d:\d\d/);
    },
  },
  {
    name: "account-deleted",
    async open({ page, waitForText }) {
      await page.route(/checkAccountDeletion/, (route) =>
        route.fulfill({ json: { result: { isDeleted: true } } }),
      );
      await page.evaluate(() => localStorage.setItem("deleted:profile", ""));
      await page.reload();
      await waitForText("account:welcome.accountDeleted");
    },
  },
  {
    name: "helpdesk-unmailed",
    login: LOGINS.client,
    async open({ press, scrollToText }) {
      await press("layout:settings");
      await press("helpdesk:title");
      await scrollToText("helpdesk:mailUnsent");
    },
  },
  {
    name: "failed-save",
    login: LOGINS.newClient,
    async open({ page, press, waitForText }) {
      await press(/^\D*4\D+10$/);
      await page.evaluate(failStorageWrites);
      await press("journal:feelings.tired");
      await press("common:save");
      await waitForText("journal:editor.saveError");
    },
  },
  {
    name: "helpdesk-error-codes",
    login: LOGINS.newClient,
    async open({ page, press, fill }) {
      await press("layout:settings");
      await press("helpdesk:title");
      await page.evaluate(failStorageWrites);
      await fill("helpdesk:subject", "Saving does not work");
      await press("helpdesk:errorLog", "switch");
    },
  },
  {
    name: "failed-invite",
    login: LOGINS.newTherapist,
    async open({ page, openTab, press, waitForText }) {
      await page.route(/createInvite/, (route) => route.abort());
      await openTab("Invite");
      await press("invites:create");
      await waitForText("errors:reasons.unreachable");
    },
  },
  {
    name: "failed-message",
    // No other scene uses this login, so the message is never sent.
    login: getConnectedClient("jonas"),
    async open({ page, openTab, press, fill, waitForText, goOffline }) {
      await page.goto(new URL("?failSend", page.url()).href);
      await openTab("Therapy");
      await press(/^Chat .*Sanne/);
      await waitForText(/^My shifts have changed/);
      await goOffline();
      await fill("chat:composer.label", "Half past four would also work.");
      await press("chat:composer.send");
      await waitForText("chat:states.failed");
    },
  },
];
