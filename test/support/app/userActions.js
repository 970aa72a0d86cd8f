import { fireEvent } from "@testing-library/react-native";

/** Returns a user's actions on the app that `queries` are bound to. */
export function createUserActions(queries, { beforePress } = {}) {
  async function press(name, role = "button") {
    await beforePress?.();
    fireEvent.press(
      await queries.findByRole(role, { name, busy: false, disabled: false }),
    );
  }

  async function fill(label, text) {
    fireEvent.changeText(await queries.findByLabelText(label), text);
  }

  /** Sets a DateTimeField to "YYYY-MM-DD" or "HH:mm". */
  async function pickDateTime(label, value) {
    await press(label);
    await fill("Picker value", value);
    await press(/^Done, /);
  }

  return { press, fill, pickDateTime, openTab: (name) => press(name, "tab") };
}
