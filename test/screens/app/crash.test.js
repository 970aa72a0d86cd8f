import { noop } from "es-toolkit";
import { openURL } from "expo-linking";

import { launchApp } from "../../support/launchApp.jsx";

jest.mock("#screens/auth/WelcomeScreen", () => ({
  WelcomeScreen() {
    throw new Error("Render failed");
  },
}));

test("offers crisis help after a screen fails to render", async () => {
  jest.spyOn(console, "error").mockImplementation(noop);
  const app = await launchApp();
  await app.findByRole("heading", { name: "Something went wrong" });

  await app.press(/113 Zelfmoordpreventie/);

  expect(openURL).toHaveBeenCalledWith("tel:113");
});
