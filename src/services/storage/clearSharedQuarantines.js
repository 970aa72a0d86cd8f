import { createQuarantine } from "#services/storage/createQuarantine";
import { createTextStorage } from "#services/storage/createTextStorage";

const SHARED_NAMESPACES = ["auth", "device"];

/** For an account deletion: these values can hold an address, tokens or phone numbers. */
export async function clearSharedQuarantines({ keyValueStorage }) {
  for (const namespace of SHARED_NAMESPACES) {
    const textStorage = createTextStorage({ keyValueStorage, namespace });
    await createQuarantine(textStorage).clear();
  }
}
