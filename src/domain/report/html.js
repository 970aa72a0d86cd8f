import { escape } from "es-toolkit";

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (Array.isArray(value)) {
    return value.map(serializeValue).join("");
  }
  return value instanceof Markup ? value.source : escape(String(value ?? ""));
}

/**
 * A template tag that escapes each interpolated value, except nested `html`
 * results.
 */
export function html(strings, ...values) {
  return new Markup(
    String.raw({ raw: strings }, ...values.map(serializeValue)),
  );
}
