import { readData } from "./support/database.js";
import { callFunction, firestore, functions } from "./support/functions.js";
import { seedConnection, seedInvite } from "./support/seededUsers.js";

/** Returns the event that the change causes. */
async function renameUser(user, displayName) {
  const userRef = firestore.doc(`users/${user.id}`);
  const before = await userRef.get();
  await userRef.update({ displayName });
  return {
    params: { userId: user.id },
    data: { before, after: await userRef.get() },
  };
}

test("copies a therapist's name into an open invite", async () => {
  const { therapist, connectionId } = await seedInvite();

  await functions.copyDisplayName.run(
    await renameUser(therapist, "Sam de Wit"),
  );

  expect(await readData(`connections/${connectionId}`)).toMatchObject({
    therapistName: "Sam de Wit",
  });
});

test("keeps the newest name when events arrive out of order", async () => {
  const { client, connectionId } = await seedConnection();
  const firstEvent = await renameUser(client, "Rob");
  const secondEvent = await renameUser(client, "Robin B.");

  await functions.copyDisplayName.run(secondEvent);
  await functions.copyDisplayName.run(firstEvent);

  expect(await readData(`connections/${connectionId}`)).toMatchObject({
    clientName: "Robin B.",
  });
});

test("does not show a new name to a former therapist", async () => {
  const { client, connectionId } = await seedConnection();
  await callFunction(client, "endConnection", { connectionId });

  await functions.copyDisplayName.run(await renameUser(client, "Alex"));

  expect(await readData(`connections/${connectionId}`)).toMatchObject({
    clientName: "Robin",
  });
});
