// Removes work that only Jest does.
import { once } from "es-toolkit";
import { Component, createElement } from "react";

// Jest's own stand-in creates six mock functions for each native element.
function mockNativeComponent(viewName) {
  return class NativeComponent extends Component {
    setNativeProps() {}

    render() {
      return createElement(viewName, this.props);
    }
  };
}

jest.mock("react-native/Libraries/ReactNative/requireNativeComponent", () => ({
  __esModule: true,
  default: mockNativeComponent,
}));

const reactNative = require("react-native");

reactNative.NativeComponentRegistry.get.mockImplementation(mockNativeComponent);

// Each export is a getter that calls `require`. In a bundle that is one lookup,
// but Jest resolves the module's path again at each call.
for (const [name, { get, configurable }] of Object.entries(
  Object.getOwnPropertyDescriptors(reactNative),
)) {
  if (get && configurable) {
    Object.defineProperty(reactNative, name, { get: once(get) });
  }
}
