import { AESSealedData, aesDecryptAsync, aesEncryptAsync } from "expo-crypto";

// The 12-byte IV fills exactly 16 base64 characters.
const IV_BASE64_LENGTH = 16;

/** Returns the base64 of the AES-GCM IV, ciphertext and tag of `text`. */
export async function encryptText(text, key) {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
  return sealedData.combined("base64");
}

export async function decryptText(encryptedText, key) {
  // On Android, `fromCombined` accepts no base64 string; `fromParts` does.
  const sealedData = AESSealedData.fromParts(
    encryptedText.slice(0, IV_BASE64_LENGTH),
    encryptedText.slice(IV_BASE64_LENGTH),
  );
  const bytes = await aesDecryptAsync(sealedData, key);
  // Up to Android 8.1, `bytes` is `tagSize` longer than the plaintext.
  const { combinedSize, ivSize, tagSize } = sealedData;
  return new TextDecoder().decode(
    bytes.subarray(0, combinedSize - ivSize - tagSize),
  );
}
