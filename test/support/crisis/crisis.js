/** Resolves with the number of each call button, from top to bottom. */
export async function findCallNumbers(app) {
  const buttons = await app.findAllByLabelText(/^Call .+, /);
  return buttons.map(({ props }) =>
    (props["aria-label"] ?? props.accessibilityLabel).split(", ").at(-1),
  );
}
