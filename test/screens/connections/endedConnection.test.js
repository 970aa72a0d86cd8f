import { ROUTES } from "#constants/routes";

import { createConnectedUsers } from "../../support/account/accounts.js";
import {
  buildConnection,
  buildSession,
} from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { buildPdf } from "../../support/chat/attachments.js";
import {
  buildMessage,
  markConnectionEnded,
  writeMessages,
} from "../../support/chat/chat.js";
import {
  attachFile,
  launchChat,
  renderChat,
  sendText,
  sendUntilFailed,
  setMessages,
  writePictureMessage,
} from "../../support/chat/chatScreen.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  buildEndedConnection,
  setConnections,
} from "../../support/connections/connections.js";
import { waitForTextRemoval } from "../../support/journal/journal.js";
import { renderRoom } from "../../support/sessions/sessionActions.js";

describe("the chat", () => {
  async function renderEndedChat() {
    const app = await renderChat();
    setMessages(app, [buildMessage({ body: "Earlier message" })]);
    await sendUntilFailed(app, "Unsent message");
    await app.fill("Message", "Unsent draft");
    setConnections(app, [buildEndedConnection()]);
    await app.findByText(/This connection has ended/);
    return app;
  }

  test("the client reads it and their unsent text, and cannot send", async () => {
    const app = await renderEndedChat();

    expect(app.getByText("Earlier message")).toBeVisible();
    expect(app.getByText("Unsent message")).toBeVisible();
    expect(app.getByText("Unsent draft")).toBeVisible();
    expect(app.queryByLabelText(/^(Send|Retry)$/)).toBeNull();
  });

  test("a draft is deleted after a confirmation", async () => {
    const app = await renderEndedChat();

    await app.press("Delete text");
    await app.press("Delete");

    await waitUntil(() =>
      expect(
        app.queryAllByText("Unsent draft", { includeHiddenElements: true })
          .length,
      ).toBe(0),
    );
  });

  test("the therapist loses the messages, and can still reach their unsent text", async () => {
    const { client, therapist, connectionId } = await createConnectedUsers();
    await writeMessages(connectionId, client, ["Earlier message"]);
    const app = await launchChat(therapist);
    await app.findByText("Earlier message");
    app.setOnline(false);
    await sendText(app, "Unsent message");
    await app.fill("Message", "Unsent draft");

    await markConnectionEnded(connectionId);
    app.setOnline(true);

    await app.findByText(/This connection has ended/);
    await app.findByText("Failed to send");
    await waitForTextRemoval(app, "Earlier message");
    await app.press("Back");
    await app.press("Chat with Robin");
    expect(await app.findByText("Unsent message")).toBeVisible();
    expect(app.getByText("Unsent draft")).toBeVisible();
  });

  test("a client reads that of an earlier treatment beside a new one", async () => {
    const app = await renderScreen(ROUTES.THERAPY, {
      connections: [
        buildConnection({
          id: "new",
          therapistId: "noor",
          therapistName: "Noor Ali",
        }),
        buildEndedConnection(),
      ],
    });
    setMessages(app, [buildMessage({ body: "Take care." })]);
    await app.findByLabelText("Chat with Noor Ali");

    await app.press("Chat with Sam Vos");

    expect(await app.findByText("Take care.")).toBeVisible();
    expect(app.queryByLabelText("Send")).toBeNull();
  });
});

describe("the therapist's cache", () => {
  const UNRELATED_URI = "file:///cache/exports/unrelated.json";

  async function expectFileRemoval(app, triggerEnding) {
    const { fileSystem } = app.adapters;
    fileSystem.writeFile(UNRELATED_URI, new Uint8Array(1));
    expect(fileSystem.listUris()).toHaveLength(2);

    await triggerEnding();

    await waitUntil(() =>
      expect(fileSystem.listUris()).toEqual([UNRELATED_URI]),
    );
  }

  test("loses a client's picture", async () => {
    const { client, therapist, connectionId } = await createConnectedUsers();
    await writePictureMessage(connectionId, client);
    const app = await launchChat(therapist);
    await app.findByLabelText("Open picture");

    await expectFileRemoval(app, () => markConnectionEnded(connectionId));
  });

  test("loses a file that the therapist sent", async () => {
    const { therapist, connectionId } = await createConnectedUsers();
    const app = await launchChat(therapist);
    await attachFile(app, buildPdf());
    await app.press("Send");
    await app.findByText("Sent");

    await expectFileRemoval(app, () => markConnectionEnded(connectionId));
  });

  test("loses shared session notes", async () => {
    const app = await renderRoom(buildSession({ status: "ended" }), {
      role: "therapist",
    });
    await app.press("Share notes");
    await waitUntil(() =>
      expect(app.adapters.sharing.shareFile).toHaveBeenCalled(),
    );

    await expectFileRemoval(app, () =>
      setConnections(app, [buildEndedConnection()]),
    );
  });
});
