import { createBackOffice } from "./support/backOffice.js";
import { addTherapist } from "./support/therapists.js";

let backOffice;

const runCommand = (...commandArguments) =>
  backOffice.runCommand("therapists", ...commandArguments);
const readData = (path) => backOffice.readData(path);

beforeEach(async () => {
  backOffice = createBackOffice();
  await Promise.all([
    addTherapist(backOffice, "sam", "East"),
    addTherapist(backOffice, "tom", "West"),
  ]);
});

test("list prints each therapist's status, clients and institution", async () => {
  await runCommand("deactivate", "tom");

  const output = await runCommand("list");

  expect(output).toMatch(/sam@example.org +active +1 +East/);
  expect(output).toMatch(/tom@example.org +deactivated +0 +West/);
  expect(output).not.toContain("sam-client");
});

test("list --institution leaves out other institutions", async () => {
  const output = await runCommand("list", "--institution", "west");

  expect(output).toContain("tom@example.org");
  expect(output).not.toContain("sam@example.org");
});

test("deactivate ends only that therapist's connections and invites", async () => {
  const output = await runCommand("deactivate", "sam");

  expect(output).toContain("Connections ended: 1. Invites revoked: 1.");
  expect(await readData("connections/sam-active")).toMatchObject({
    status: "ended",
    endedBy: "operator",
  });
  expect((await readData("users/sam-client")).activeTherapistId).toBeNull();
  expect(await readData("connections/sam-invite")).toBeUndefined();
  expect((await readData("connections/tom-active")).status).toBe("active");
});

test("deactivate accepts an address in any case", async () => {
  await runCommand("deactivate", "Sam@Example.org");

  expect(
    (await readData("therapistProfiles/sam")).deactivatedAt,
  ).not.toBeNull();
});

test("a repeated deactivate keeps the first time", async () => {
  await runCommand("deactivate", "sam");
  const expectedProfile = await readData("therapistProfiles/sam");

  await runCommand("deactivate", "sam");

  expect(await readData("therapistProfiles/sam")).toEqual(expectedProfile);
});

test.each([
  ["sam-client", "does not exist in therapistProfiles"],
  ["sam-client@example.org", "no therapist has the address"],
])("deactivate refuses the client %s", async (idOrEmail, expectedMessage) => {
  await expect(runCommand("deactivate", idOrEmail)).rejects.toThrow(
    expectedMessage,
  );
});
