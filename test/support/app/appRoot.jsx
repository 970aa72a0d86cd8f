// React Native Testing Library sends events only to the tree that it rendered
// last, so all apps of one test share a root.
import nativeMethods from "@react-native/jest-preset/jest/MockNativeMethods";
import {
  configure,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { Profiler } from "react";
import { View } from "react-native";

import { addTeardown } from "../common/teardowns.js";
import { SERVER_TIMEOUT_MS } from "../common/waitUntil.js";
import { createFindQueries } from "./findQueries.js";

configure({ asyncUtilTimeout: SERVER_TIMEOUT_MS });

const elementsById = new Map();
let root = null;
let commitCount = 0;

function countCommit() {
  commitCount += 1;
}

function renderRoot() {
  const tree = (
    <View>
      {[...elementsById].map(([id, element]) => (
        <View key={id} testID={id}>
          <Profiler id={id} onRender={countCommit}>
            {element}
          </Profiler>
        </View>
      ))}
    </View>
  );
  root.rerender(tree);
}

/** Returns the ref of a host element. */
function createNodeMock({ props }) {
  return { ...nativeMethods, props };
}

function createRoot() {
  root = render(<View />, { createNodeMock });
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
  const queries = within(screen.getByTestId(id));
  return { ...queries, ...createFindQueries(queries, () => commitCount) };
}

export function unmountElement(id) {
  if (elementsById.delete(id)) {
    renderRoot();
  }
}
