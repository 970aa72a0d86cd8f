import { createClient } from "../../support/accounts.js";
import { launchSettings, pressLabels } from "../../support/settings.js";
import { waitUntil } from "../../support/waitUntil.js";

test("overrides the native colour scheme only while a theme is chosen", async () => {
  const app = await launchSettings(await createClient(), "Theme");
  const { setNativeColorScheme } = app.adapters;
  expect(setNativeColorScheme).toHaveBeenLastCalledWith("unspecified");

  await pressLabels(app, "High contrast");

  await waitUntil(() =>
    expect(setNativeColorScheme).toHaveBeenLastCalledWith("dark"),
  );
});
