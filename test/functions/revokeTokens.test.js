import { callFunction, expectRefusal } from "./support/functions.js";
import { setClock } from "./support/overrides.js";
import { registerClient } from "./support/users.js";

test("denies a device that signed in during the same second", async () => {
  const client = await registerClient();
  setClock(Date.now());

  await callFunction(client, "revokeTokens");

  await expectRefusal(
    callFunction(client, "exportUserData"),
    "unauthenticated",
  );
});
