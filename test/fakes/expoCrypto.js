// The part of expo-crypto that the app uses, backed by Node's crypto.
import { Buffer } from "node:buffer";
import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
} from "node:crypto";

export { randomUUID } from "node:crypto";

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** On Android, decryption returns the cipher's whole output buffer. */
export const cipherProvider = { unusedOutputBytes: 0 };

export const CryptoDigestAlgorithm = { SHA256: "sha256" };

export async function digestStringAsync(algorithm, text) {
  return createHash(algorithm).update(text).digest("hex");
}

function wrapKey(bytes) {
  return { bytes, encoded: async (encoding) => bytes.toString(encoding) };
}

export const AESEncryptionKey = {
  generate: async () => wrapKey(randomBytes(32)),
  import: async (text, encoding) => wrapKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromParts: (iv, ciphertextWithTag) => ({
    iv: Buffer.from(iv, "base64"),
    ciphertextWithTag: Buffer.from(ciphertextWithTag, "base64"),
    combinedSize: Buffer.byteLength(iv + ciphertextWithTag, "base64"),
    ivSize: IV_BYTES,
    tagSize: TAG_BYTES,
  }),
};

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv("aes-256-gcm", key.bytes, iv);
  const combined = Buffer.concat([
    iv,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  return { combined: async (encoding) => combined.toString(encoding) };
}

export async function aesDecryptAsync({ iv, ciphertextWithTag }, key) {
  const decipher = createDecipheriv("aes-256-gcm", key.bytes, iv);
  decipher.setAuthTag(ciphertextWithTag.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(ciphertextWithTag.subarray(0, -TAG_BYTES)),
    decipher.final(),
    Buffer.alloc(cipherProvider.unusedOutputBytes),
  ]);
}
