import { screen, userEvent } from "@testing-library/react-native";

import { ModalRetainer } from "#components/sheets/AppModal";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";

import { renderComponent } from "./renderComponent";

const handleConfirm = jest.fn();
const handleClose = jest.fn();

function DeleteSheet({ areOverlaysVisible = true, ...sheetProps }) {
  return (
    <OverlayVisibilityContext value={areOverlaysVisible}>
      <ConfirmSheet
        isVisible
        title="Delete this task?"
        confirmLabel="Delete"
        onConfirm={handleConfirm}
        onClose={handleClose}
        {...sheetProps}
      />
    </OverlayVisibilityContext>
  );
}

test.each(["Cancel", "Close"])(
  "%s closes a confirmation without confirming",
  async (name) => {
    renderComponent(<DeleteSheet />);

    await userEvent.press(screen.getByRole("button", { name }));

    expect(handleClose).toHaveBeenCalledTimes(1);
    expect(handleConfirm).not.toHaveBeenCalled();
  },
);

test("a confirmation shows its error as an alert", () => {
  renderComponent(<DeleteSheet error="The task was not deleted." />);

  expect(screen.getByRole("alert")).toHaveTextContent(
    "The task was not deleted.",
  );
});

test("a busy confirmation offers Close instead of Cancel", async () => {
  renderComponent(<DeleteSheet isBusy />);

  for (const button of screen.getAllByRole("button", { name: "Close" })) {
    await userEvent.press(button);
  }

  expect(handleClose).toHaveBeenCalledTimes(2);
});

test("an open sheet is hidden only while overlays are hidden", () => {
  renderComponent(<DeleteSheet />);

  screen.rerender(<DeleteSheet areOverlaysVisible={false} />);
  expect(screen.toJSON()).toBeNull();

  screen.rerender(<DeleteSheet />);
  expect(
    screen.getByRole("heading", { name: "Delete this task?" }),
  ).toBeVisible();
});

test("a retained sheet is hidden, and unmounts only after its release", () => {
  renderComponent(
    <DeleteSheet>
      <ModalRetainer />
    </DeleteSheet>,
  );

  screen.rerender(
    <DeleteSheet areOverlaysVisible={false}>
      <ModalRetainer />
    </DeleteSheet>,
  );
  expect(
    screen.getByText("Delete this task?", { includeHiddenElements: true }),
  ).not.toBeVisible();

  screen.rerender(<DeleteSheet areOverlaysVisible={false} />);
  expect(screen.toJSON()).toBeNull();
});

test("an option sheet reports the choice and closes", async () => {
  const handleChange = jest.fn();
  const options = [{ value: "dark", label: "Dark" }];
  renderComponent(
    <OptionSheet
      isVisible
      title="Theme"
      options={options}
      onChange={handleChange}
      onClose={handleClose}
    />,
  );

  await userEvent.press(screen.getByRole("radio", { name: "Dark" }));

  expect(handleChange).toHaveBeenCalledWith("dark");
  expect(handleClose).toHaveBeenCalledTimes(1);
});
