import { createBackOffice } from "./support/backOffice.js";

let runCommand;
let readData;

beforeEach(() => {
  ({ runCommand, readData } = createBackOffice());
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
    createdAt: expect.anything(),
  });
});

test.each([" ", "x".repeat(81)])("create refuses the name %j", async (name) => {
  await expect(createInstitution(name)).rejects.toThrow("expected 1 to 80");
});

test("create refuses a name that is in use", async () => {
  const { id } = await createInstitution("Harbour Clinic");

  await expect(createInstitution("Harbour Clinic")).rejects.toThrow(
    `in use by institution ${id}`,
  );
});

test("list prints the institutions by name, with their codes", async () => {
  const west = await createInstitution("West");
  const east = await createInstitution("East");

  expect(await runCommand("institutions", "list")).toMatch(
    new RegExp(`${east.therapistCode} +East\n.+${west.therapistCode} +West`),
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
