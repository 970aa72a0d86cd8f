import { noop } from "es-toolkit";
import { openURL } from "expo-linking";

import { launchApp } from "../../support/launchApp.jsx";

jest.mock("#screens/auth/WelcomeScreen", () => ({
  WelcomeScreen() {
    throw new Error("Render failed");
  },
}));

let app;

beforeEach(async () => {
  jest.spyOn(console, "error").mockImplementation(noop);
  app = await launchApp();
  await app.findByRole("heading", { name: "Something went wrong" });
});

test("offers crisis help after a screen fails to render", async () => {
  await app.press(/113 Zelfmoordpreventie/);

  expect(openURL).toHaveBeenCalledWith("tel:113");
});

test("changes the crisis country without a navigator", async () => {
  await app.press("Change country");
  await app.press("United States", "radio");

  expect(await app.findByText("988")).toBeVisible();
});
