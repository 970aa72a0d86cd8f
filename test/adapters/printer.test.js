import { printToFileAsync } from "expo-print";

import { printer } from "#adapters/printer";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///printed.pdf" })),
}));

test("prints with the page's size and margins, and resolves with the URI", async () => {
  const page = { width: 595, height: 842, margin: 40 };

  expect(await printer.printToFile("<p></p>", page)).toBe(
    "file:///printed.pdf",
  );
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p></p>",
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});
