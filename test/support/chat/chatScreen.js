import { randomUUID } from "node:crypto";

import { ROUTES } from "#constants/routes";
import { DEFAULT_TIMEOUTS } from "#constants/timeouts";
import { createNewestMessagesQuery } from "#services/chat/messageQueries";
import { createFirestoreMediaStore } from "#services/media/createFirestoreMediaStore";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { launchApp } from "../app/launchApp.jsx";
import { buildConnection } from "../app/offlineAccounts.js";
import { renderScreen } from "../app/renderScreen.jsx";
import { createSignedInClient } from "../firebase/firebaseClient.js";
import {
  selectInDocumentPicker,
  selectInPhotoPicker,
  writePickedFile,
  writePickedImage,
} from "./attachments.js";
import { writeMessages } from "./chat.js";

export async function openChat(app, role = "client") {
  if (role === "client") {
    await app.openTab("Therapy");
    await app.press("Chat with Sam Vos");
  } else {
    await app.openTab("Chat");
    await app.press("Chat with Robin");
  }
  await app.findByLabelText("Message");
  return app;
}

/** Launches the app of `account`, and opens its chat. */
export async function launchChat(account, device) {
  return openChat(await launchApp({ account, device }), account.role);
}

/** Delivers `messages`, newest first, to the chat of `buildConnection()`. */
export function setMessages(app, messages) {
  app.setQueryValue(
    (services) => createNewestMessagesQuery(services, "connection"),
    messages,
  );
}

/** Renders a chat whose messages were never fetched, with the options of `renderScreen`. */
export async function renderChat(options) {
  const connection = buildConnection();
  const app = await renderScreen(ROUTES.CHAT, {
    params: { connectionId: connection.id },
    connections: [connection],
    ...options,
  });
  await app.findByLabelText("Message");
  return app;
}

/** Resolves once the message shows in the sender's list. */
export async function sendText(app, text) {
  await app.fill("Message", text);
  await app.press("Send");
  await app.findByText(text);
}

export async function sendUntilFailed(app, text) {
  const { clock, timeouts } = app.adapters;
  await sendText(app, text);
  await app.findByText("Sending");
  clock.advance(timeouts.sendMs);
  await app.findByText("Failed to send");
}

export async function attachFile(app, bytes, name) {
  selectInDocumentPicker(writePickedFile(app.adapters.fileSystem, bytes, name));
  await app.press("Add an attachment");
  await app.press("File");
}

export async function attachPhoto(app, image) {
  selectInPhotoPicker(writePickedImage(app.adapters.fileSystem, image));
  await app.press("Add an attachment");
  await app.press("Photo");
}

/** Sends a picture without a thumbnail, which a chat downloads at once. It mounts no app. */
export async function writePictureMessage(connectionId, sender) {
  const { firestore } = await createSignedInClient(sender);
  const fileSystem = createMemoryFileSystem();
  const mediaStore = createFirestoreMediaStore({
    firestore,
    fileSystem,
    timeouts: DEFAULT_TIMEOUTS,
    userId: sender.id,
    connectionId,
  });
  const attachmentId = randomUUID();
  await mediaStore.put(writePickedImage(fileSystem), { id: attachmentId });
  await writeMessages(connectionId, sender, [null], { attachmentId });
}
