import { fireEvent, within } from "@testing-library/react-native";
import { Modal } from "react-native";

import { createClient } from "../../support/accounts.js";
import { launchSettings } from "../../support/settings.js";

let app;

beforeEach(async () => {
  app = await launchSettings(await createClient(), "Name");
  await app.fill("Your name", "Robin B");
  const sheet = app
    .UNSAFE_getAllByType(Modal)
    .find(({ props }) => props.visible);
  fireEvent.press(within(sheet).getByLabelText("Need help now?"));
  await app.findByText("113");
});

test("a sheet's crisis link opens the Crisis screen with no sheet above it", () => {
  expect(
    app.queryByText("Change your name", { includeHiddenElements: true }),
  ).toBeNull();
});

test("the sheet returns with its text after the Crisis screen", async () => {
  await app.press("Back");

  expect(await app.findByLabelText("Your name")).toHaveDisplayValue("Robin B");
});
