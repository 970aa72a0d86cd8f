import { act, fireEvent, within } from "@testing-library/react-native";
import { Dimensions, Modal } from "react-native";

import { PickerField } from "#components/inputs/PickerField";
import { ROUTES } from "#constants/routes";

import { TextDatePicker } from "../../../dev/standIns/TextDatePicker.jsx";
import { renderAtTime } from "../../support/app/renderAtTime.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { renderJournal } from "../../support/journal/journal.js";
import { renderSettings } from "../../support/settings/settings.js";

const WINDOW_WIDTH = 320;

const listOpenModals = (app) =>
  app.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

describe("a date picker in a sheet", () => {
  let app;

  beforeEach(async () => {
    app = await renderJournal([{}]);
    fireEvent.press(await app.findByText("All dates"));
    await app.press(/^From/);
    await app.fill("Picker value", "2024-05-30");
  });

  test("a picker opens no second modal, and closing it returns to the sheet", async () => {
    expect(listOpenModals(app)).toHaveLength(1);

    await app.press("Close");

    expect(await app.findAllByText("Any date")).toHaveLength(2);
  });

  test("the crisis link opens from above the picker", async () => {
    fireEvent.press(
      within(listOpenModals(app)[0]).getByLabelText("Need help now?"),
    );

    expect(await app.findByText("113")).toBeVisible();
    expect(listOpenModals(app)).toHaveLength(0);
  });

  test("Done is disabled while a wheel spins", () => {
    const { onStateChange } = app.UNSAFE_getByType(TextDatePicker).props;

    act(() => onStateChange("spinning"));

    expect(app.getByLabelText("Done, From")).toBeDisabled();
  });
});

describe("a sheet's crisis link", () => {
  let app;

  beforeEach(async () => {
    app = await renderSettings(["Name"]);
    await app.fill("Your name", "Robin B");
    const [sheet] = listOpenModals(app);
    fireEvent.press(within(sheet).getByLabelText("Need help now?"));
    await app.findByText("113");
  });

  test("opens the Crisis screen with no sheet above it", () => {
    expect(
      app.queryByText("Change your name", { includeHiddenElements: true }),
    ).toBeNull();
  });

  test("returns to the sheet and its text", async () => {
    await app.press("Back");

    expect(await app.findByLabelText("Your name")).toHaveDisplayValue(
      "Robin B",
    );
  });
});

test.each([ROUTES.TASK_EDITOR, ROUTES.REGISTRATION_EDITOR])(
  "at double text size, the time in %s has its own line and is not truncated",
  async (route) => {
    const window = Dimensions.get("window");
    Dimensions.set({
      window: { ...window, width: WINDOW_WIDTH, fontScale: 2 },
    });
    addTeardown(() => act(() => Dimensions.set({ window })));
    const app = await renderAtTime(route);

    await app.pickDateTime("Time", "11:45");

    const { style } = app
      .UNSAFE_getAllByType(PickerField)
      .find(({ props }) => props.label === "Time").props;
    expect(style.flexBasis).toBeGreaterThan(0.9 * WINDOW_WIDTH);
    expect(style.flexShrink).toBe(1);
    expect(app.getByText(/^11:45/)).not.toHaveProp("numberOfLines");
  },
);

test("a date that shows its year gets a wider field", async () => {
  const app = await renderAtTime(ROUTES.REGISTRATION_EDITOR);
  const getFieldWidth = () =>
    app
      .UNSAFE_getAllByType(PickerField)
      .find(({ props }) => props.label === "Date").props.style.flexBasis;
  const initialWidth = getFieldWidth();

  await app.pickDateTime("Date", "2026-12-16");

  await app.findByText("Wed 16 Dec 2026");
  expect(getFieldWidth()).toBeGreaterThan(initialWidth);
});
