import { screen, userEvent } from "@testing-library/react-native";

import { Checkbox } from "#components/inputs/Checkbox";
import { PasswordField } from "#components/inputs/PasswordField";
import { PickerField } from "#components/inputs/PickerField";
import { SearchField } from "#components/inputs/SearchField";
import { SegmentedControl } from "#components/inputs/SegmentedControl";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { TextField } from "#components/inputs/TextField";
import { MoodScale } from "#components/mood/MoodScale";

import { renderComponent } from "./renderComponent";

const handleChange = jest.fn();

test("a text field passes on text that exceeds characterLimit", async () => {
  renderComponent(
    <TextField
      label="Text"
      value="12345"
      characterLimit={5}
      onChangeText={handleChange}
    />,
  );

  await userEvent.type(screen.getByLabelText("Text"), "6");

  expect(handleChange).toHaveBeenCalledWith("123456");
});

test("a text field counts characters beyond characterLimit", () => {
  renderComponent(
    <TextField label="Text" value={"a".repeat(5001)} characterLimit={5000} />,
  );

  expect(screen.getByText("5,001 / 5,000")).toBeVisible();
});

test("a text field replaces its hint with its error, as an alert", () => {
  renderComponent(
    <TextField
      label="Code"
      value=""
      hint="Six digits"
      error="Enter the code"
    />,
  );

  expect(screen.getByRole("alert")).toHaveTextContent("Enter the code");
  expect(screen.queryByText("Six digits")).toBeNull();
});

test("a password field masks its value until it is revealed", async () => {
  renderComponent(<PasswordField label="Password" value="secret" />);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

  await userEvent.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp(
    "secureTextEntry",
    false,
  );
});

test("a search field's clear button empties the query", async () => {
  renderComponent(<SearchField value="sleep" onChangeText={handleChange} />);

  await userEvent.press(screen.getByRole("button", { name: "Clear search" }));

  expect(handleChange).toHaveBeenCalledWith("");
});

test("clearing a picker field does not open its picker", async () => {
  const handlePress = jest.fn();
  const handleClear = jest.fn();
  renderComponent(
    <PickerField
      label="Due date"
      valueText="3 May"
      onPress={handlePress}
      onClear={handleClear}
    />,
  );

  await userEvent.press(screen.getByRole("button", { name: "Clear Due date" }));

  expect(handleClear).toHaveBeenCalledTimes(1);
  expect(handlePress).not.toHaveBeenCalled();
});

test("a checked checkbox changes to unchecked", async () => {
  renderComponent(
    <Checkbox label="I agree" isChecked onChange={handleChange} />,
  );

  await userEvent.press(screen.getByRole("checkbox", { checked: true }));

  expect(handleChange).toHaveBeenCalledWith(false);
});

test("a switch row is a single switch that toggles from its label", async () => {
  renderComponent(
    <SwitchRow label="Only for me" value={false} onChange={handleChange} />,
  );

  await userEvent.press(screen.getByText("Only for me"));

  expect(screen.getAllByRole("switch")).toHaveLength(1);
  expect(handleChange).toHaveBeenCalledWith(true);
});

test("a segmented control reports the value of the pressed option", async () => {
  const options = [
    { value: 7, label: "7 days" },
    { value: 30, label: "30 days" },
  ];
  renderComponent(
    <SegmentedControl
      label="Period"
      options={options}
      value={7}
      onChange={handleChange}
    />,
  );

  await userEvent.press(screen.getByRole("radio", { checked: false }));

  expect(handleChange).toHaveBeenCalledWith(30);
});

test("the mood scale selects one of its ten buttons", () => {
  renderComponent(<MoodScale value={4} onChange={handleChange} />);

  expect(screen.getAllByRole("button")).toHaveLength(10);
  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName(
    "Mood 4 of 10",
  );
});

test("the mood scale reports the pressed mood as a number", async () => {
  renderComponent(<MoodScale onChange={handleChange} />);

  await userEvent.press(screen.getByRole("button", { name: "Mood 7 of 10" }));

  expect(handleChange).toHaveBeenCalledWith(7);
});
