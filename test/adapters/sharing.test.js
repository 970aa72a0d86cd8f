import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { sharing } from "#adapters/sharing";

import { addTeardown } from "../support/common/teardowns.js";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: class {
    constructor(uri) {
      this.contentUri = uri.replace("file://", "content://provider");
    }
  },
}));

test("shares a file with the type identifier that iOS needs", async () => {
  await sharing.shareFile("file:///report.pdf", "application/pdf");

  expect(shareAsync).toHaveBeenCalledWith("file:///report.pdf", {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});

test("shares a text as the message", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({});

  await sharing.shareText("Your code");

  expect(shareSpy).toHaveBeenCalledWith({ message: "Your code" });
});

test("iOS opens a PDF through the share sheet", async () => {
  await sharing.openFile("file:///plan.pdf", "application/pdf");

  expect(shareAsync.mock.lastCall[0]).toBe("file:///plan.pdf");
});

describe("Android", () => {
  beforeEach(() => {
    addTeardown(jest.replaceProperty(Platform, "OS", "android").restore);
  });

  test("opens a PDF in a viewer, with read access to its content URI", async () => {
    await sharing.openFile("file:///plan.pdf", "application/pdf");

    expect(startActivityAsync).toHaveBeenCalledWith(
      "android.intent.action.VIEW",
      {
        data: "content://provider/plan.pdf",
        type: "application/pdf",
        flags: 1,
      },
    );
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test("shares a PDF if no viewer is installed", async () => {
    startActivityAsync.mockRejectedValueOnce(
      new Error(
        "android.content.ActivityNotFoundException: No Activity found to handle Intent",
      ),
    );

    await sharing.openFile("file:///plan.pdf", "application/pdf");

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});
