// React Native Testing Library sends events only to the tree that it rendered
// last, so all apps of one test share a root.
import { render, screen, within } from "@testing-library/react-native";
import { View } from "react-native";

import { addTeardown } from "./teardowns.js";

const elementsById = new Map();
let root = null;

function renderRoot() {
  const tree = (
    <View>
      {[...elementsById].map(([id, element]) => (
        <View key={id} testID={id}>
          {element}
        </View>
      ))}
    </View>
  );
  root.rerender(tree);
}

function createRoot() {
  root = render(<View />);
  // Listeners update the app at any moment, as on a phone, outside of act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  addTeardown(() => {
    root.unmount();
    root = null;
  });
}

/** Adds `element` to the root, and returns the queries that are bound to it. */
export function mountElement(id, element) {
  if (!root) {
    createRoot();
  }
  elementsById.set(id, element);
  renderRoot();
  addTeardown(() => unmountElement(id));
  return within(screen.getByTestId(id));
}

export function unmountElement(id) {
  if (elementsById.delete(id)) {
    renderRoot();
  }
}
