import { isUtf8 } from "node:buffer";
import { resolve } from "node:path";

/** npm runs scripts in the package root, and keeps the shell's directory in INIT_CWD. */
export function resolveArgumentPath(path) {
  return resolve(process.env.INIT_CWD ?? "", path);
}

/** Returns the UTF-8 text in `bytes`, without a byte order mark. */
export function decodeText(bytes) {
  if (bytes.length === 0) {
    throw new Error("the file is empty");
  }
  if (!isUtf8(bytes)) {
    throw new Error("the file is not UTF-8: save it with that encoding");
  }
  if (bytes.includes(0)) {
    throw new Error("the file has a NUL byte: save it as plain UTF-8 text");
  }
  return new TextDecoder().decode(bytes);
}
