// Makes rendering cheaper in tests. The benchmarks do not load this file.

// React's development build captures a stack for each element that it creates.
const ELEMENT_STACK_MESSAGE = "react-stack-top-frame";
const sharedElementError = new Error(ELEMENT_STACK_MESSAGE);

globalThis.Error = new Proxy(Error, {
  apply: (NativeError, receiver, parameters) =>
    parameters[0] === ELEMENT_STACK_MESSAGE
      ? sharedElementError
      : NativeError(...parameters),
});

// A query's time grows with the tree's size times its depth, so each of these is
// one host element, without a component around it.
jest.mock("react-native-svg", () => require("../../fakes/reactNativeSvg.js"));
jest.mock("react-native/Libraries/Components/View/View", () => ({
  __esModule: true,
  default: "View",
}));
jest.mock("react-native/Libraries/Text/Text", () => ({
  __esModule: true,
  default: "Text",
}));
jest.mock("#components/icons/Icon", () => ({ Icon: "Icon" }));

// The real `findNodeHandle` loads the phone's renderer, and finds no native view.
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  ...jest.requireActual("react-native/Libraries/ReactNative/RendererProxy"),
  findNodeHandle: () => null,
}));
