import Papa from "papaparse";

import {
  getCsvDelimiter,
  serializeRegistrations,
} from "#domain/transfer/csvExport";

import { buildRegistration } from "../../support/journal/registrations.js";

const labels = {
  getColumnLabel: String,
  getTypeLabel: String,
  getFeelingLabel: String,
  getActivityLabel: String,
  getBooleanLabel: String,
};

function createCsv(overridesList, delimiter = ",") {
  const registrations = overridesList.map(buildRegistration);
  return [...serializeRegistrations(registrations, { labels, delimiter })].join(
    "",
  );
}

function exportRows(overridesList) {
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse(createCsv(overridesList), options).data;
}

test("writes every field, with the date and time where it was recorded", () => {
  const thoughtRecord = {
    evidenceFor: "For",
    evidenceAgainst: "Against",
    balancedThought: "Balanced",
    moodAfter: 7,
  };

  const rows = exportRows([
    {
      occurredAt: "2024-02-09T21:15:00.000Z",
      utcOffsetMinutes: 540,
      feelings: ["calm", "tired"],
      activities: ["work", "rest"],
      situation: "Home",
      thoughtRecord,
    },
  ]);

  expect(rows).toEqual([
    {
      ...thoughtRecord,
      date: "2024-02-10",
      time: "06:15",
      type: "feeling",
      mood: "6",
      feelings: "calm | tired",
      text: "A quiet day.",
      situation: "Home",
      moodAfter: "7",
      isPrivate: "false",
      activities: "work | rest",
    },
  ]);
});

test.each(["=1+1", "+1", "- tea\n- jam", "@home", " =1", "\t1"])(
  "escapes %j in each column of user text",
  (text) => {
    const escaped = `'${text}`;

    expect(
      exportRows([
        { text, situation: text, feelings: [text], activities: [text] },
      ]),
    ).toMatchObject([
      {
        text: escaped,
        situation: escaped,
        feelings: escaped,
        activities: escaped,
      },
    ]);
  },
);

test("writes a journal of several parts newest first", () => {
  const overridesList = Array.from({ length: 1200 }, (_, index) => ({
    text: `Entry ${index}`,
    occurredAt: new Date(Date.UTC(2024, 0, 1, index)).toISOString(),
  }));
  const getText = ({ text }) => text;

  expect(exportRows(overridesList).map(getText)).toEqual(
    overridesList.map(getText).reverse(),
  );
});

test.each([
  [".", ","],
  [",", ";"],
])(
  "with the decimal separator %j, writes a BOM and %j",
  (separator, expected) => {
    expect(createCsv([], getCsvDelimiter(separator))).toContain(
      `\ufeff"date"${expected}"time"`,
    );
  },
);
