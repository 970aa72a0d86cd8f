import { createBackOffice } from "./support/backOffice.js";

let backOffice;

const listEvents = (...options) =>
  backOffice.runCommand("audit", "list", ...options);

beforeEach(async () => {
  backOffice = createBackOffice();
  await backOffice.addUser("robin", "client");
  await backOffice.writeData("auditEvents/older", {
    type: "connectionStarted",
    actorId: "robin",
    userIds: ["robin", "sam"],
    consentVersion: "en-0123456789ab",
    createdAt: new Date("2027-01-01T10:00:00Z"),
  });
  await backOffice.writeData("auditEvents/newer", {
    type: "accountDeleted",
    actorId: "kim",
    userIds: ["kim"],
    createdAt: new Date("2027-01-02T10:00:00Z"),
  });
});

test("--user selects by address", async () => {
  const output = await listEvents("--user", "robin@example.org");

  expect(output).toMatch(
    /2027-01-01T10:00:00.000Z +connectionStarted +robin +robin,sam +consentVersion=en-0123456789ab/,
  );
  expect(output).not.toContain("kim");
});

test("--user selects a purged user by id", async () => {
  expect(await listEvents("--user", "kim")).toContain("accountDeleted");
});

test("--limit keeps the newest, and says that there are more", async () => {
  expect(await listEvents("--limit", "1")).toMatch(
    /DETAILS\n.+accountDeleted.+\nThere are older events/,
  );
});

test.each(["0", "many", "10001"])("refuses --limit %s", async (limit) => {
  await expect(listEvents("--limit", limit)).rejects.toThrow(
    "not an integer from 1 to 10000",
  );
});

test("consent-versions prints one for each language", async () => {
  expect(await backOffice.runCommand("audit", "consent-versions")).toMatch(
    /^en-[\da-f]{12}\nnl-[\da-f]{12}\n$/,
  );
});
