import { openURL } from "expo-linking";

import { createClient } from "../support/accounts.js";
import { launchApp } from "../support/launchApp.jsx";
import { findHomeGreeting } from "../support/signIn.js";

test("check 11: the Crisis screen shows its guidance and calls while offline", async () => {
  const onlineApp = await launchApp({ account: await createClient() });
  onlineApp.setOnline(false);
  const app = await onlineApp.restart();
  await findHomeGreeting(app);

  await app.press("Need help now?");
  expect(await app.findByText(/do not use this app alone/)).toBeVisible();
  await app.press("Add your general practitioner");
  await app.fill("Phone number", "020 123 4567");
  await app.press("Save");
  await app.press(/Call your general practitioner/);
  await app.press(/Call 113 Zelfmoordpreventie/);
  await app.press(/Call emergency services/);

  expect(openURL.mock.calls).toEqual([
    ["tel:0201234567"],
    ["tel:113"],
    ["tel:112"],
  ]);
});
