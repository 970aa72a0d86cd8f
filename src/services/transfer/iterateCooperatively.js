import { delay } from "es-toolkit";

/** Iterates `items`, and lets the event loop render and handle touches after each. */
export async function* iterateCooperatively(items) {
  for (const item of items) {
    yield item;
    await delay(0);
  }
}
