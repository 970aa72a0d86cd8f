import { createBackOffice } from "./support/backOffice.js";

let backOffice;

beforeEach(() => {
  backOffice = createBackOffice();
});

const runCommand = (...commandArguments) =>
  backOffice.runCommand("minimum-version", ...commandArguments);
const readConfig = () => backOffice.readData("config/app");

test.each(["1.10.0", "v1.10.0", " 1.10.0 "])(
  "set stores %j as 1.10.0",
  async (version) => {
    await runCommand("set", version);

    expect(await readConfig()).toEqual({ minimumAppVersion: "1.10.0" });
  },
);

test.each(["", "1.2", "latest", "^1.2.0", "1.2.0-beta.1"])(
  "set refuses %j",
  async (version) => {
    await expect(runCommand("set", version)).rejects.toThrow(
      `version "${version}" is not MAJOR.MINOR.PATCH`,
    );
    expect(await readConfig()).toBeUndefined();
  },
);

test("show prints the stored version", async () => {
  await runCommand("set", "1.2.0");

  expect(await runCommand("show")).toBe("Minimum app version: 1.2.0\n");
});

test("show prints none for a new project", async () => {
  expect(await runCommand("show")).toBe("Minimum app version: none\n");
});

test("clear removes only the version", async () => {
  await backOffice.writeData("config/app", {
    minimumAppVersion: "1.2.0",
    otherField: true,
  });

  await runCommand("clear");

  expect(await readConfig()).toEqual({ otherField: true });
});
