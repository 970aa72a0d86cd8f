import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { LoadState } from "#components/states/LoadState";

import { renderComponent } from "./renderComponent.jsx";

describe.each([false, true])("with isInline %s", (isInline) => {
  function renderLoadState(props) {
    renderComponent(
      <LoadState isInline={isInline} {...props}>
        <Text>Content</Text>
      </LoadState>,
    );
  }

  test("renders its children when ready", () => {
    renderLoadState({ status: "ready" });

    expect(screen.getByText("Content")).toBeVisible();
  });

  test.each(["loading", "offline", "error"])(
    "hides its children for status %s",
    (status) => {
      renderLoadState({ status });

      expect(screen.queryByText("Content")).toBeNull();
    },
  );

  test("shows offlineMessage while offline", () => {
    renderLoadState({ status: "offline", offlineMessage: "No network" });

    expect(screen.getByText("No network")).toBeVisible();
  });

  test("calls onRetry without the press event", () => {
    const onRetry = jest.fn();
    renderLoadState({ status: "error", onRetry });

    fireEvent.press(screen.getByText("Retry"));

    expect(onRetry.mock.calls).toEqual([[]]);
  });
});
