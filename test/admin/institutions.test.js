import { createBackOffice } from "./support/backOffice.js";
import { addTherapist } from "./support/therapists.js";

let backOffice;
let runCommand;
let readData;

beforeEach(() => {
  backOffice = createBackOffice();
  ({ runCommand, readData } = backOffice);
});

async function createInstitution(name) {
  const output = await runCommand("institutions", "create", name);
  const [id, therapistCode] = output.split("\n")[1].split(/ +/);
  return { id, therapistCode };
}

test("create stores an institution with the code that it prints", async () => {
  const { id, therapistCode } = await createInstitution(" Harbour Clinic ");

  expect(therapistCode).toMatch(/^[A-HJKMNP-Z2-9]{12}$/);
  expect(await readData(`institutions/${id}`)).toEqual({
    id,
    name: "Harbour Clinic",
    therapistCode,
    isSecondFactorRequired: true,
    createdAt: expect.anything(),
  });
});

test.each([" ", "x".repeat(81)])("create refuses the name %j", async (name) => {
  await expect(createInstitution(name)).rejects.toThrow("expected 1 to 80");
});

test.each(["Harbour Clinic", "harbour-clínic"])(
  "create refuses %j beside Harbour Clinic",
  async (name) => {
    const { id } = await createInstitution("Harbour Clinic");

    await expect(createInstitution(name)).rejects.toThrow(
      `in use by institution ${id}`,
    );
  },
);

test("list prints the institutions by name, with their codes", async () => {
  const west = await createInstitution("West");
  const east = await createInstitution("East");

  expect(await runCommand("institutions", "list")).toMatch(
    new RegExp(
      `${east.therapistCode} +East +none +on +any\n.+${west.therapistCode} +West`,
    ),
  );
});

test("rotate-code stores and prints a new code", async () => {
  const { id, therapistCode: oldCode } = await createInstitution("East");

  const output = await runCommand("institutions", "rotate-code", id);

  const { therapistCode } = await readData(`institutions/${id}`);
  expect(therapistCode).not.toBe(oldCode);
  expect(output).toContain(therapistCode);
});

test("rotate-code refuses an unknown id", async () => {
  await expect(
    runCommand("institutions", "rotate-code", "east"),
  ).rejects.toThrow('id "east" does not exist in institutions');
});

test("rename reaches current clients and open invites", async () => {
  await addTherapist(backOffice, "sam", "East");

  await runCommand("institutions", "rename", "east", "EAST");

  expect((await readData("institutions/east")).name).toBe("EAST");
  for (const id of ["sam-active", "sam-invite"]) {
    expect((await readData(`connections/${id}`)).institutionName).toBe("EAST");
  }
});

test("rename refuses another institution's name", async () => {
  await createInstitution("West");
  const { id } = await createInstitution("East");

  await expect(
    runCommand("institutions", "rename", id, "west"),
  ).rejects.toThrow("in use by institution");
});

test("set-domains normalises each domain, and clear-domains removes them", async () => {
  const { id } = await createInstitution("East");

  await runCommand(
    "institutions",
    "set-domains",
    id,
    "@East.example,",
    "e.example",
  );
  expect((await readData(`institutions/${id}`)).emailDomains).toEqual([
    "east.example",
    "e.example",
  ]);

  await runCommand("institutions", "clear-domains", id);
  expect((await readData(`institutions/${id}`)).emailDomains).toEqual([]);
});

test.each(["sam@east.example", "*.example", ""])(
  "set-domains refuses %j",
  async (domain) => {
    await expect(
      runCommand("institutions", "set-domains", "east", domain),
    ).rejects.toThrow("is not a domain");
  },
);
