/** Returns a visit that presses each of `controlNames` until `expectedText`. */
export function createVisit(controlNames, expectedText) {
  return async (app) => {
    for (const name of controlNames) {
      await app.press(name, /^(button|tab|radio)$/);
    }
    const [element] = await app.findAllByText(expectedText);
    return element;
  };
}
