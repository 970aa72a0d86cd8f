import { noop } from "es-toolkit";
import { openURL } from "expo-linking";

import { launchApp } from "../../support/app/launchApp.jsx";
import { allowErrors } from "../../support/app/reportedErrors.js";

jest.mock("#screens/account/WelcomeScreen", () => ({
  WelcomeScreen() {
    throw new Error("Render failed");
  },
}));

let app;

beforeEach(async () => {
  allowErrors("app.render");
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

test("reports the render error", () => {
  expect(app.adapters.errorLog.store.getState()).toEqual(["app.render: Error"]);
});
