import { createBackOffice } from "./support/backOffice.js";
import { addTherapist } from "./support/therapists.js";

const NOTICE_PATH = "users/sam-client/notices/suspension-sam-active";

let runCommand;
let readData;

beforeEach(async () => {
  const backOffice = createBackOffice();
  ({ runCommand, readData } = backOffice);
  await addTherapist(backOffice, "sam", "East");
  await runCommand("therapists", "suspend", "Sam@Example.org");
});

test("suspend keeps the connection, and tells its client", async () => {
  expect(await runCommand("therapists", "list")).toMatch(/suspended +1 /);
  expect(await readData("connections/sam-active")).toMatchObject({
    status: "active",
    isTherapistSuspended: true,
  });
  expect((await readData(NOTICE_PATH)).kind).toBe("therapistSuspended");
});

test("a repeated suspend tells nobody again", async () => {
  const expectedNotice = await readData(NOTICE_PATH);

  expect(await runCommand("therapists", "suspend", "sam")).toContain(
    "already suspended",
  );
  expect(await readData(NOTICE_PATH)).toEqual(expectedNotice);
});

test("resume restores access and replaces the notice, and both are logged", async () => {
  await runCommand("therapists", "resume", "sam");

  expect((await readData("users/sam")).suspendedAt).toBeNull();
  expect((await readData("connections/sam-active")).isTherapistSuspended).toBe(
    false,
  );
  expect((await readData(NOTICE_PATH)).kind).toBe("therapistResumed");
  expect(await runCommand("audit", "list")).toMatch(
    /therapistResumed +operator +sam\n.+therapistSuspended +operator +sam\n$/,
  );
});

test.each(["suspend", "resume"])("%s refuses a client", async (name) => {
  await expect(
    runCommand("therapists", name, "sam-client@example.org"),
  ).rejects.toThrow("no therapist has the address");
});
