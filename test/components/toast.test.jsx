import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Button } from "#components/buttons/Button";
import { ToastProvider, useToast } from "#components/feedback/Toast";
import { DEFAULT_TIMEOUTS } from "#constants/timeouts";

import { createTestClock } from "../fakes/testClock.js";
import { renderComponent } from "./renderComponent";

let clock;

function ToastTrigger({ toast }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast({ ...toast })} />;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function renderToast(toast) {
  renderComponent(
    <ToastProvider clock={clock} timeouts={DEFAULT_TIMEOUTS}>
      <ToastTrigger toast={toast} />
    </ToastProvider>,
  );
  pressButton("Show");
}

function advanceTimers(durationMs) {
  act(() => clock.advance(durationMs));
}

beforeEach(() => {
  clock = createTestClock();
});

test("announces its message to screen readers", () => {
  renderToast({ message: "Saved" });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Saved",
  );
});

test("disappears after its duration", () => {
  renderToast({ message: "Saved" });
  expect(screen.getByText("Saved")).toBeVisible();

  advanceTimers(DEFAULT_TIMEOUTS.toastMs);

  expect(screen.queryByText("Saved")).toBeNull();
});

test("gives a replacing toast its full duration", () => {
  renderToast({ message: "Saved" });
  advanceTimers(DEFAULT_TIMEOUTS.toastMs - 1);

  pressButton("Show");
  advanceTimers(DEFAULT_TIMEOUTS.toastMs - 1);

  expect(screen.getByText("Saved")).toBeVisible();
});

test("runs its action once and disappears", () => {
  const handleUndo = jest.fn();
  renderToast({
    message: "Deleted",
    actionLabel: "Undo",
    onActionPress: handleUndo,
  });

  pressButton("Undo");

  expect(handleUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Deleted")).toBeNull();
});

test("clears its timer on unmount", () => {
  renderToast({ message: "Saved" });

  screen.unmount();

  expect(clock.listTimerDelays()).toEqual([]);
});
