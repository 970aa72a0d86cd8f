import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Button } from "#components/buttons/Button";
import {
  TOAST_DURATION_MS,
  ToastProvider,
  useToast,
} from "#components/feedback/Toast";

import { renderComponent } from "./renderComponent";

function ToastTrigger({ toast }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast({ ...toast })} />;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function renderToast(toast) {
  renderComponent(
    <ToastProvider>
      <ToastTrigger toast={toast} />
    </ToastProvider>,
  );
  pressButton("Show");
}

function advanceTimers(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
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

  advanceTimers(TOAST_DURATION_MS);

  expect(screen.queryByText("Saved")).toBeNull();
});

test("gives a replacing toast its full duration", () => {
  renderToast({ message: "Saved" });
  advanceTimers(TOAST_DURATION_MS - 1);

  pressButton("Show");
  advanceTimers(TOAST_DURATION_MS - 1);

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
  jest.advanceTimersByTime(0);

  expect(jest.getTimerCount()).toBe(0);
});
