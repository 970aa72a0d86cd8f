import { createBackOffice } from "./support/backOffice.js";

const CRISIS_LINE = { phone: "020 765 4321", country: "NL", hours: "24 hours" };

let backOffice;

async function addConnection(id, { institutionId, status }) {
  const { writeData } = backOffice;
  await writeData(`institutions/${institutionId}`, {
    id: institutionId,
    name: institutionId,
    therapistCode: "CODE",
  });
  await writeData(`therapistProfiles/${id}`, { userId: id, institutionId });
  await writeData(`connections/${id}`, { therapistId: id, status });
}

function setCrisisLine(overrides) {
  const options = Object.entries({ ...CRISIS_LINE, ...overrides }).flatMap(
    ([name, value]) => [`--${name}`, value],
  );
  return backOffice.runCommand(
    "institutions",
    "set-crisis-line",
    "east",
    ...options,
  );
}

async function readCopy(connectionId) {
  const connection = await backOffice.readData(`connections/${connectionId}`);
  return connection.institutionCrisisLine;
}

beforeEach(async () => {
  backOffice = createBackOffice();
  await addConnection("active", { institutionId: "east", status: "active" });
});

test("set-crisis-line reaches only the institution's active clients", async () => {
  await addConnection("ended", { institutionId: "east", status: "ended" });
  await addConnection("other", { institutionId: "west", status: "active" });

  expect(await setCrisisLine({ country: "nl" })).toContain(
    "Clients updated: 1",
  );

  expect(await readCopy("active")).toEqual(CRISIS_LINE);
  expect(await readCopy("ended")).toBeUndefined();
  expect(await readCopy("other")).toBeUndefined();
});

test("a change reaches the clients and the list", async () => {
  await setCrisisLine();

  await setCrisisLine({ phone: "0800 0113" });

  expect((await readCopy("active")).phone).toBe("0800 0113");
  expect(await backOffice.runCommand("institutions", "list")).toContain(
    "0800 0113 (24 hours)",
  );
});

test("remove-crisis-line removes the clients' copies", async () => {
  await setCrisisLine();

  await backOffice.runCommand("institutions", "remove-crisis-line", "east");

  expect(await readCopy("active")).toBeNull();
});

test.each([
  ["phone", "020-1234567 / 06-12345678"],
  ["phone", " "],
  ["country", "UK"],
  ["hours", " "],
  ["hours", "x".repeat(121)],
])("set-crisis-line refuses --%s %j", async (name, value) => {
  await expect(setCrisisLine({ [name]: value })).rejects.toThrow(`--${name}`);
});
