// Loads test/fixtures/format1, which release 1.0.0 wrote. Nothing here imports
// src/, so a change to the app cannot change what the tests open.
import { Buffer } from "node:buffer";
import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
  randomUUID,
} from "node:crypto";
import { readFileSync } from "node:fs";

import { mapValues } from "es-toolkit";

import { createAuthAccount } from "../account/accounts.js";
import { createTestDevice } from "../app/testDevice.js";
import { EMULATOR_ENVIRONMENT } from "../firebase/emulatorEnvironment.js";

const { projectId, ports } = EMULATOR_ENVIRONMENT;
const DOCUMENTS_ROOT = `projects/${projectId}/databases/(default)/documents`;
const COMMIT_URL = `http://127.0.0.1:${ports.firestore}/v1/${DOCUMENTS_ROOT}:commit`;
const SIGN_IN_URL = `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo-api-key`;
// All tests share these collections, so they are not restored.
const SHARED_PATH_PATTERN = /^(articles|syncCounters|rateLimits)\//;
const CIPHER = "aes-256-gcm";
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function readFormat1File(name) {
  return readFileSync(`test/fixtures/format1/${name}.json`, "utf8");
}

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} failed: ${await response.text()}`);
  }
  return response.json();
}

function decryptText(encryptedText, key) {
  const bytes = Buffer.from(encryptedText, "base64");
  const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const plaintext = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  return Buffer.concat([plaintext, decipher.final()]).toString();
}

function encryptText(text, key) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv);
  const parts = [iv, cipher.update(text), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString("base64");
}

async function createAccountCopy({ role, displayName }) {
  const account = await createAuthAccount({ role, displayName });
  const { email, password } = account;
  const { idToken, refreshToken } = await postJson(SIGN_IN_URL, {
    email,
    password,
  });
  return { ...account, tokens: { accessToken: idToken, refreshToken } };
}

function replaceTokens(text, tokens) {
  return text.replace(
    /(accessToken|refreshToken)(\\":\\")[^\\]+/g,
    (match, name, separator) => name + separator + tokens[name],
  );
}

function createOfflineDevice(fixture, replaceText) {
  const device = { ...createTestDevice(), id: replaceText(fixture.id) };
  const { keyStore, keyValueStorage, connectivity } = device.adapters;
  for (const [name, encodedKey] of Object.entries(fixture.keyStore)) {
    keyStore.values.set(replaceText(name), encodedKey);
  }
  for (const [name, value] of Object.entries(fixture.keyValueStorage)) {
    const [namespace] = name.split(":");
    const key = Buffer.from(
      fixture.keyStore[`tidenote.${namespace}`],
      "base64",
    );
    const text = replaceText(decryptText(value, key));
    keyValueStorage.values.set(replaceText(name), encryptText(text, key));
  }
  connectivity.setOnline(false);
  return device;
}

/**
 * Returns a copy of the fixtures with new user ids, addresses, tokens and
 * top-level document ids, so that tests share no data. Nothing else differs.
 * - `createDevice(name)` returns the offline phone "client", "therapist", or
 *   "signedOut": the client's second one, signed out with unsynced changes.
 * - `restoreServer()` writes the server documents. Call it before going online.
 */
export async function loadFormat1() {
  const original = JSON.parse(readFormat1File("identifiers"));
  const documentIds = mapValues(original.documentIds, () => randomUUID());
  const replacements = Object.entries(documentIds).map(([name, id]) => [
    original.documentIds[name],
    id,
  ]);
  const accounts = {};
  for (const [name, account] of Object.entries(original.accounts)) {
    const copy = await createAccountCopy(account);
    replacements.push([account.id, copy.id], [account.email, copy.email]);
    accounts[name] = copy;
  }

  function replaceIds(text) {
    return replacements.reduce(
      (result, [originalId, id]) => result.replaceAll(originalId, id),
      text,
    );
  }

  function createDevice(name) {
    const fixture = JSON.parse(readFormat1File(`${name}Device`));
    const deviceId = randomUUID();
    return createOfflineDevice(fixture, (text) =>
      replaceTokens(
        replaceIds(text).replaceAll(fixture.id, deviceId),
        accounts[name]?.tokens,
      ),
    );
  }

  async function restoreServer() {
    const documentsText = replaceIds(readFormat1File("serverDocuments"));
    const writes = Object.entries(JSON.parse(documentsText))
      .filter(([path]) => !SHARED_PATH_PATTERN.test(path))
      .map(([path, fields]) => ({
        update: { name: `${DOCUMENTS_ROOT}/${path}`, fields },
      }));
    await postJson(COMMIT_URL, { writes }, { Authorization: "Bearer owner" });
  }

  return { ...accounts, ...documentIds, createDevice, restoreServer };
}
