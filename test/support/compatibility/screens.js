import { fireEvent } from "@testing-library/react-native";

const VIEWPORT = { width: 400, height: 5000 };

/** Waits until each of `texts` is visible, once. */
export async function expectTexts(app, texts) {
  for (const text of texts) {
    expect(await app.findByText(text)).toBeVisible();
  }
}

/** Waits until each of `values` is in one visible input. */
export async function expectValues(app, values) {
  for (const value of values) {
    expect(await app.findByDisplayValue(value)).toBeVisible();
  }
}

function findScrollView(element) {
  return element.type === "RCTScrollView"
    ? element
    : findScrollView(element.parent);
}

/** Lays out the virtualized list around `element`, so that it renders every row. */
export function renderWholeList(element) {
  const scrollView = findScrollView(element);
  fireEvent(scrollView, "layout", { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, "contentSizeChange", VIEWPORT.width, VIEWPORT.height);
}
