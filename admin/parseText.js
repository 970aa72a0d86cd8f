/** Returns `value` as one trimmed line. Throws if it is empty or too long. */
export function parseText(parameterName, value, maxLength) {
  const text = value.trim().replace(/\s+/g, " ");
  if (text.length === 0 || text.length > maxLength) {
    throw new Error(
      `${parameterName} has ${text.length} characters; expected 1 to ${maxLength}`,
    );
  }
  return text;
}
