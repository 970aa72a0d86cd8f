import { SEND_TIMEOUT_MS } from "#domain/message";

import {
  selectInDocumentPicker,
  selectInPhotoPicker,
  writePickedFile,
  writePickedImage,
} from "./attachments.js";
import { launchApp } from "./launchApp.jsx";
import { addTeardown } from "./teardowns.js";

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

/** Resolves once the message shows in the sender's list. */
export async function sendText(app, text) {
  await app.fill("Message", text);
  await app.press("Send");
  await app.findByText(text);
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

/** Returns a function that fires the send timeouts started after this call. */
export function captureSendTimeouts() {
  const setRealTimeout = globalThis.setTimeout;
  const callbacks = [];
  // Testing Library would take a Jest spy on setTimeout for fake timers.
  globalThis.setTimeout = (callback, delayMs, ...parameters) => {
    if (delayMs === SEND_TIMEOUT_MS) {
      callbacks.push(callback);
    }
    return setRealTimeout(callback, delayMs, ...parameters);
  };
  addTeardown(() => {
    globalThis.setTimeout = setRealTimeout;
  });
  return () => callbacks.forEach((callback) => callback());
}
