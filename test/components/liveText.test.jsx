import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { LiveText } from "#components/texts/LiveText";

import { renderComponent } from "./renderComponent";

test("announces each new text once", () => {
  renderComponent(<LiveText>12 entries</LiveText>);

  screen.rerender(<LiveText>12 entries</LiveText>);
  screen.rerender(<LiveText>3 entries</LiveText>);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ["12 entries"],
    ["3 entries"],
  ]);
});
