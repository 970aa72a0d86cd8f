import { screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { ArticleCover } from "#components/illustrations/ArticleCover";

import { renderComponent } from "./renderComponent";

function renderCoverPaths(category, seed) {
  renderComponent(<ArticleCover category={category} seed={seed} />);
  return screen.UNSAFE_queryAllByType(Path).map((path) => path.props.d);
}

test("draws the same cover for the same seed", () => {
  expect(renderCoverPaths("sleep", "first")).toEqual(
    renderCoverPaths("sleep", "first"),
  );
});

test("draws a different cover for a different seed", () => {
  expect(renderCoverPaths("sleep", "first")).not.toEqual(
    renderCoverPaths("sleep", "second"),
  );
});

test("draws a cover for a category that this version does not know", () => {
  expect(renderCoverPaths("grief", "first")).not.toHaveLength(0);
});
