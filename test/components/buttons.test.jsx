import { screen, userEvent } from "@testing-library/react-native";

import { Button } from "#components/buttons/Button";
import { CallButton } from "#components/buttons/CallButton";

import { renderComponent } from "./renderComponent";

test.each([
  ["an idle", {}, 1],
  ["a busy", { isBusy: true }, 0],
  ["a disabled", { isDisabled: true }, 0],
])(
  "a press on %s button (%j) calls onPress %d times",
  async (_state, props, expectedCallCount) => {
    const handlePress = jest.fn();
    renderComponent(<Button label="Save" onPress={handlePress} {...props} />);

    await userEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(handlePress).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test("a busy button reports its state to screen readers", () => {
  renderComponent(<Button label="Save" isBusy />);

  expect(screen.getByRole("button", { name: "Save" })).toBeBusy();
});

test("a call button shows its phone number and has it in its name", () => {
  renderComponent(
    <CallButton title="Call the crisis line" phoneNumber="113" />,
  );

  expect(screen.getByText("113")).toBeVisible();
  expect(screen.getByRole("button")).toHaveAccessibleName(
    "Call the crisis line, 113",
  );
});
