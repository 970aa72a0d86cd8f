import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";

function hashFiles(directory) {
  return Object.fromEntries(
    readdirSync(directory)
      .filter((name) => name.endsWith(".json"))
      .map((name) => [
        name,
        createHash("sha256")
          .update(readFileSync(`${directory}/${name}`))
          .digest("hex"),
      ]),
  );
}

// Users have this data. If it does not open, add a migration: never a new digest.
test("the format 1 fixtures are as release 1.0.0 wrote them", () => {
  expect(hashFiles("test/fixtures/format1")).toEqual({
    "clientDevice.json":
      "f5ea9c6cfed94b038b4325a997df779a1d9a9ab7485964ccb913f4b649017e8f",
    "export.json":
      "32368af7d3ff4a740cf67ee7ae9a0a1d78f5323a0726c41705f69a0fd97af7cd",
    "identifiers.json":
      "b88b3b805c34a9cf7c164cd2b2a6c8434a048a1624c50e863e2a7c82815668b8",
    "serverDocuments.json":
      "8174b71a87aff22c2616516264895b75738341f01a080cb15e40d7b93e5e9c59",
    "signedOutDevice.json":
      "a630dc9055161cfca289ffee79473b9ac3216455aa0203474f64cc2ba56cdb65",
    "therapistDevice.json":
      "5aaaaacfc5268a5cecf1e083d0c3bd626b388a007a00d0f26e01ecd16b2d3c68",
  });
});
