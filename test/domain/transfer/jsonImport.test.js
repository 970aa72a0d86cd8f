import { EXPORT_FORMAT, EXPORT_VERSION } from "#domain/transfer/exportFormat";
import { openJsonExport } from "#domain/transfer/jsonImport";

import { buildRegistration } from "../../support/journal/registrations.js";

function buildExport(registrations, version = EXPORT_VERSION) {
  return JSON.stringify({ format: EXPORT_FORMAT, version, registrations });
}

function parseRecords(...records) {
  const { rows, parseRow } = openJsonExport(buildExport(records));
  return rows.map(parseRow);
}

test("drops the keys that a registration does not have", () => {
  const entry = buildRegistration();

  expect(parseRecords({ ...entry, revision: 9, tag: "x" })).toEqual([
    { entry },
  ]);
});

test.each([
  ["id", null],
  ["id", buildRegistration({ id: "a/b" })],
  ["mood", buildRegistration({ mood: 11 })],
  ["isPrivate", buildRegistration({ isPrivate: undefined })],
  ["conflictOfId", buildRegistration({ conflictOfId: "a".repeat(129) })],
])("reports an invalid %s (case %#)", (value, record) => {
  expect(parseRecords(buildRegistration(), record)[1]).toEqual({
    rowError: { rowNumber: 2, reason: "field", value },
  });
});

test("reports a repeated id, which would replace the earlier text", () => {
  const entry = buildRegistration();

  expect(parseRecords(entry, { ...entry, text: "Another text" })).toEqual([
    { entry },
    { rowError: { rowNumber: 2, reason: "field", value: "id" } },
  ]);
});

test.each([
  ["invalid-json", buildExport([]).slice(0, -1)],
  ["unknown-json", '{ "registrations": [] }'],
  ["newer-version", buildExport([], EXPORT_VERSION + 1)],
])("rejects a file with reason %s", (reason, jsonText) => {
  expect(() => openJsonExport(jsonText)).toThrow(
    expect.objectContaining({ reason }),
  );
});
