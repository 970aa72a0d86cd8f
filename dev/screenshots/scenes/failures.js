import { SEND_TIMEOUT_MS } from "../../../src/domain/message.js";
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
      await press("auth:signIn");
      await fill("auth:email", LOGINS.client.email);
      await fill("auth:password", `not ${DEV_PASSWORD}`);
      await press("auth:signIn");
      await waitForText("errors:reasons.invalid-credentials");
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
    name: "failed-invite",
    login: LOGINS.newTherapist,
    async open({ page, openTab, press, waitForText }) {
      await page.route(/createInvite/, (route) => route.abort());
      await openTab("Invite");
      await press("connections:invite.create");
      await waitForText("errors:reasons.unreachable");
    },
  },
  {
    name: "failed-message",
    // No other scene uses this login, so the message is never sent.
    login: getConnectedClient("jonas"),
    async open({ page, openTab, press, fill, waitForText, goOffline }) {
      await page.clock.install();
      await openTab("Therapy");
      await press(/^Chat .*Sanne/);
      await waitForText(/^My shifts have changed/);
      await goOffline();
      await fill("chat:composer.label", "Half past four would also work.");
      await press("chat:composer.send");
      await waitForText("chat:states.sending");
      await page.clock.fastForward(SEND_TIMEOUT_MS);
      await waitForText("chat:states.failed");
    },
  },
];
