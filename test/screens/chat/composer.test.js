import { fireEvent } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { getMediaLibraryPermissionsAsync } from "expo-image-picker";
import { FlatList } from "react-native";

import { buildPdf, buildZip } from "../../support/chat/attachments.js";
import {
  attachFile,
  attachPhoto,
  openChat,
  renderChat,
  sendText,
} from "../../support/chat/chatScreen.js";
import { addTeardown } from "../../support/common/teardowns.js";

test("tells a client that chat is not for emergencies", async () => {
  const app = await renderChat();

  expect(
    app.getByText("Chat is not watched live and is not for emergencies."),
  ).toBeVisible();
});

test("blocks 5,001 characters with the count, and does not truncate them", async () => {
  const app = await renderChat();
  const text = "a".repeat(5001);

  await app.fill("Message", text);

  expect(app.getByText(/has 5,001 characters/)).toBeVisible();
  expect(app.getByLabelText("Send")).toBeDisabled();
  expect(app.getByLabelText("Message")).toHaveDisplayValue(text);
});

test("keeps the text in the composer when the storage write fails", async () => {
  const app = await renderChat();
  await app.fill("Message", "Hello");
  app.adapters.keyValueStorage.beforeWrite = () =>
    Promise.reject(new Error("Disk full"));

  await app.press("Send");

  expect(await app.findByText(/could not be saved/)).toBeVisible();
  expect(app.getByLabelText("Message")).toHaveDisplayValue("Hello");
});

test("renders no list for a keystroke", async () => {
  const app = await renderChat();
  await sendText(app, "Hello");
  const renderList = jest.spyOn(FlatList.prototype, "render");
  addTeardown(() => renderList.mockRestore());

  fireEvent.changeText(app.getByLabelText("Message"), "A");

  expect(app.getByLabelText("Message")).toHaveDisplayValue("A");
  expect(renderList).not.toHaveBeenCalled();
});

describe("attachments", () => {
  test.each([
    [/This file is empty/, () => buildPdf(0)],
    [/This file is not a picture or a PDF/, buildZip],
    [/This file is 20\.1 MB/, () => buildPdf(20 * 1_048_576 + 1)],
  ])("refuses a file with the reason %s", async (reason, buildBytes) => {
    const app = await renderChat();

    await attachFile(app, buildBytes(), "notes.pdf");

    expect(await app.findByText(reason)).toBeVisible();
    expect(app.getByLabelText("Send")).toBeDisabled();
  });

  test("denied photo access disables photos with a hint, and not files", async () => {
    getMediaLibraryPermissionsAsync.mockResolvedValueOnce({ status: "denied" });
    const app = await renderChat();

    await app.press("Add an attachment");

    expect(await app.findByText(/no access to your photos/)).toBeVisible();
    expect(app.getByLabelText("Photo")).toBeDisabled();
    expect(app.getByLabelText("File")).toBeEnabled();
  });

  test("gives a hint when access to a file is denied", async () => {
    getDocumentAsync.mockRejectedValueOnce(new Error("Permission denied"));
    const app = await renderChat();

    await app.press("Add an attachment");
    await app.press("File");

    expect(await app.findByText(/that Tidenote may access it/)).toBeVisible();
  });

  test("opens an unsent picture full screen after a restart offline", async () => {
    const firstApp = await renderChat();
    await attachPhoto(firstApp);
    await firstApp.press("Send");
    await firstApp.findByText("Sending");
    const app = await openChat(await firstApp.restart());

    await app.press("Open picture");

    expect(await app.findByLabelText("Picture, full screen")).toBeVisible();
  });
});
