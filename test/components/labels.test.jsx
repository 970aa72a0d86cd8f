import { screen } from "@testing-library/react-native";

import { Avatar } from "#components/labels/Avatar";
import { CountBadge } from "#components/labels/CountBadge";

import { renderComponent } from "./renderComponent";

test.each([
  ["Sam", "S"],
  ["  anna van der  berg ", "AB"],
  ["e\u0301mile Zola", "ÉZ"],
  ["🌊 Noor", "🌊N"],
])("the avatar of %j shows %s", (name, expectedInitials) => {
  renderComponent(<Avatar name={name} />);

  expect(screen.root).toHaveTextContent(expectedInitials);
});

test("a count badge renders nothing for zero", () => {
  renderComponent(<CountBadge count={0} />);

  expect(screen.toJSON()).toBeNull();
});

test("a count badge abbreviates counts above 99", () => {
  renderComponent(<CountBadge count={100} />);

  expect(screen.getByText("99+")).toBeVisible();
});
