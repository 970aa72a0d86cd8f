// First, because the functions read the environment at import.
import "./environment.js";

import { deleteApp, getApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import * as exportedFunctions from "../../../functions/src/index.js";

export const functions = { ...exportedFunctions };
export const auth = getAuth();
export const firestore = getFirestore();

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(getApp());
});

function buildAuth({ id, claims }) {
  const authTime = Math.floor(Date.now() / 1000);
  return {
    uid: id,
    token: { email_verified: true, auth_time: authTime, ...claims },
  };
}

/**
 * Runs a callable in this process. `caller` is `{ id, claims, forwardedFor }`,
 * all optional; without `id` the caller is signed out.
 */
export function callFunction(caller, name, data) {
  return functions[name].run({
    data,
    auth: caller.id ? buildAuth(caller) : undefined,
    rawRequest: { headers: { "x-forwarded-for": caller.forwardedFor } },
  });
}

export const SIGNED_OUT = {};

/** Resolves to "ok", or to the reason for which a call was refused. */
export function getOutcome(call) {
  return call.then(
    () => "ok",
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}

export async function expectRefusal(call, reason) {
  expect(await getOutcome(call)).toBe(reason);
}

/** Makes `callCount` calls one after another, and returns their outcomes. */
export async function repeatCall(callCount, makeCall) {
  const outcomes = [];
  for (let index = 0; index < callCount; index += 1) {
    outcomes.push(await getOutcome(makeCall(index)));
  }
  return outcomes;
}
