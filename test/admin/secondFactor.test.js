import { getAuth } from "firebase-admin/auth";

import { createBackOffice } from "./support/backOffice.js";
import { addTherapist } from "./support/therapists.js";

const FACTOR_PATH = "users/sam/secondFactors/stored";

let backOffice;

const setRequirement = (state) =>
  backOffice.runCommand("institutions", "second-factor", "east", state);

beforeEach(async () => {
  backOffice = createBackOffice();
  await addTherapist(backOffice, "sam", "East");
});

test("second-factor on reaches only that institution's therapists", async () => {
  await addTherapist(backOffice, "tom", "West");

  await setRequirement("on");

  expect(await backOffice.readData("institutions/east")).toMatchObject({
    isSecondFactorRequired: true,
  });
  expect(await backOffice.runCommand("therapists", "list")).toMatch(
    /East +pending.+West +off/s,
  );
});

test("second-factor off lifts the requirement, and is logged", async () => {
  await setRequirement("on");

  await setRequirement("off");

  expect(await backOffice.readData("users/sam")).toMatchObject({
    isSecondFactorRequired: false,
  });
  expect(await backOffice.runCommand("audit", "list")).toMatch(
    /secondFactorWaived +operator +sam/,
  );
});

test("second-factor refuses any other state", async () => {
  await expect(setRequirement("true")).rejects.toThrow("neither on nor off");
});

describe("reset-second-factor", () => {
  const resetFactor = (answer) =>
    backOffice.runWithInput(answer, "therapists", "reset-second-factor", "sam");

  beforeEach(async () => {
    await getAuth(backOffice.app).createUser({ uid: "sam" });
    await backOffice.writeData("users/sam", { secondFactorId: "stored" });
    await backOffice.writeData(FACTOR_PATH, { secret: "ABCD" });
  });

  test("deletes the secret, and revokes every sign-in", async () => {
    await resetFactor("yes\n");

    const user = await backOffice.readData("users/sam");
    expect(user.secondFactorId).toBeNull();
    expect(user.tokensValidAfter).toBeGreaterThan(0);
    expect(await backOffice.readData(FACTOR_PATH)).toBeUndefined();
  });

  test("changes nothing without a yes", async () => {
    await expect(resetFactor("")).rejects.toThrow("nothing was reset");

    expect(await backOffice.readData("users/sam")).toMatchObject({
      secondFactorId: "stored",
      tokensValidAfter: 0,
    });
  });
});
