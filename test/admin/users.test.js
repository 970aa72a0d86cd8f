import {
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { getAuth } from "firebase-admin/auth";

import { addTeardown } from "../support/common/teardowns.js";
import { createBackOffice } from "./support/backOffice.js";
import { addTherapist } from "./support/therapists.js";

const EMAIL = "sam-client@example.org";

let backOffice;

beforeEach(async () => {
  backOffice = createBackOffice();
  await addTherapist(backOffice, "sam", "East");
});

describe("export", () => {
  let outputPath;

  const exportUser = (idOrEmail) =>
    backOffice.runCommand("users", "export", idOrEmail, "--output", outputPath);

  beforeEach(() => {
    const outputDirectory = mkdtempSync(join(tmpdir(), "export-"));
    addTeardown(() => rmSync(outputDirectory, { recursive: true }));
    outputPath = join(outputDirectory, "export.json");
  });

  test("writes the app's format to a private file, and is logged", async () => {
    await backOffice.writeData("users/sam-client/registrations/walk", {
      text: "A walk",
      isDeleted: false,
    });

    await exportUser(EMAIL);

    expect(JSON.parse(readFileSync(outputPath, "utf8"))).toMatchObject({
      format: "tidenote-export",
      userId: "sam-client",
      registrations: [{ id: "walk", text: "A walk" }],
      connections: [{ id: "sam-active" }],
    });
    expect(statSync(outputPath).mode & 0o777).toBe(0o600);
    expect(await backOffice.runCommand("audit", "list")).toMatch(
      /dataExported +operator +sam-client/,
    );
  });

  test("overwrites no file", async () => {
    writeFileSync(outputPath, "earlier");

    await expect(exportUser(EMAIL)).rejects.toThrow("already exists");
    expect(readFileSync(outputPath, "utf8")).toBe("earlier");
  });

  test("refuses an unknown address", async () => {
    await expect(exportUser("kim@example.org")).rejects.toThrow(
      "no user has the address kim@example.org",
    );
  });
});

describe("delete", () => {
  const deleteUser = (answer, idOrEmail) =>
    backOffice.runWithInput(answer, "users", "delete", idOrEmail);
  const listAuthAccounts = async () =>
    (await getAuth(backOffice.app).listUsers()).users;

  test("ends the account and its connection in the operator's name", async () => {
    await getAuth(backOffice.app).createUser({ uid: "sam-client" });

    await deleteUser("yes\n", EMAIL);

    expect(
      (await backOffice.readData("users/sam-client")).deletedAt,
    ).not.toBeNull();
    expect(await listAuthAccounts()).toEqual([]);
    expect(
      await backOffice.runCommand("audit", "list", "--user", "sam-client"),
    ).toMatch(/connectionEnded +operator.+accountDeleted +operator/s);
  });

  test.each(["no\n", ""])(
    "deletes nothing after the answer %j",
    async (answer) => {
      await expect(deleteUser(answer, EMAIL)).rejects.toThrow(
        "nothing was deleted",
      );

      expect(
        (await backOffice.readData("users/sam-client")).deletedAt,
      ).toBeNull();
    },
  );

  test("removes a sign-up that never chose a role", async () => {
    await getAuth(backOffice.app).createUser({ email: "kim@example.org" });

    await deleteUser("yes\n", "kim@example.org");

    expect(await listAuthAccounts()).toEqual([]);
  });

  test("refuses an unknown id", async () => {
    await expect(deleteUser("yes\n", "kim")).rejects.toThrow(
      'id "kim" does not exist in users',
    );
  });
});
