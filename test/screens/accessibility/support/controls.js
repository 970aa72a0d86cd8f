import {
  isHiddenFromAccessibility,
  screen,
  within,
} from "@testing-library/react-native";

function isControl({ type, props }) {
  // A Pressable gives its host view `onClick`; a pressable Text has `onPress`.
  const handler = props.onClick ?? props.onPress ?? props.onAccessibilityAction;
  return type === "TextInput" || (typeof type === "string" && Boolean(handler));
}

function getRole({ type, props }) {
  return type === "TextInput"
    ? "textbox"
    : (props.role ?? props.accessibilityRole);
}

function getName(element) {
  const { props } = element;
  const [firstText] = within(element).queryAllByText(/\S/);
  return (
    props["aria-label"] ?? props.accessibilityLabel ?? firstText?.props.children
  );
}

/** Returns `{ role, name }` for each control that a screen reader can reach. */
export function listControls() {
  return screen.root
    .findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => ({ role: getRole(element), name: getName(element) }));
}

/** Returns the name of the innermost route that renders `element`. */
export function getRouteName(element) {
  return element.props.route?.name ?? getRouteName(element.parent);
}
