import { ROUTES } from "#constants/routes";

import { renderAtTime } from "../../support/app/renderAtTime.js";
import { getPastDate, shareReport } from "../../support/insights/insights.js";
import {
  buildActivityPattern,
  buildMoods,
} from "../../support/insights/moods.js";

const REGISTRATIONS = [
  ...buildMoods(getPastDate(1), [4, 6], { text: "Shared text" }),
  ...buildMoods(getPastDate(2), [1], { text: "Private text", isPrivate: true }),
];

function renderReport() {
  return renderAtTime(ROUTES.REPORT, {
    params: { dayCount: 7 },
    records: { registrations: REGISTRATIONS },
  });
}

test("by default, shares figures of shared entries only, also offline", async () => {
  const app = await renderReport();

  const html = await shareReport(app);

  expect(
    app.getByText(
      "The report covers 2 registrations. 1 marked “Only for me” stays out.",
    ),
  ).toBeVisible();
  expect(html).toContain("<strong>5.0</strong>");
  expect(html).not.toMatch(/Shared text|Private text/);
});

test("adds the entries and the private ones when both are switched on", async () => {
  const app = await renderReport();

  await app.press("The registrations themselves", "switch");
  await app.press("Include “Only for me”", "switch");

  expect(await shareReport(app)).toMatch(/Private text.*Shared text/s);
});

test("opens with the period of Insights", async () => {
  const registrations = [...REGISTRATIONS, ...buildMoods(getPastDate(7), [5])];
  const app = await renderAtTime(ROUTES.INSIGHTS, {
    params: { dayCount: 7 },
    records: { registrations },
  });

  await app.press("Make a report");

  expect(
    await app.findByText(/^The report covers 2 registrations/),
  ).toBeVisible();
});

test("names the file after the chosen dates", async () => {
  const app = await renderReport();
  const [startDate, endDate] = [getPastDate(20), getPastDate(1)];
  await app.pickDateTime("From", startDate);
  await app.pickDateTime("Up to and including", endDate);

  await shareReport(app);

  const uri = `file:///cache/exports/Tidenote-report-${startDate}-to-${endDate}.pdf`;
  expect(app.adapters.sharing.shareFile.mock.lastCall).toMatchObject([
    uri,
    "application/pdf",
  ]);
  expect(app.adapters.fileSystem.listUris()).toEqual([uri]);
});

test.each([
  ["is reversed", 20, /^The first date is after the last one/],
  ["has no entries", 5, /^Nothing to report on/],
])("refuses a range that %s, and says why", async (_, dayCount, message) => {
  const app = await renderReport();

  await app.pickDateTime("Up to and including", getPastDate(dayCount));

  expect(await app.findByText(message)).toBeVisible();
  expect(app.getByLabelText("Share PDF")).toBeDisabled();
});

test("shows an error when printing fails", async () => {
  const app = await renderReport();
  app.adapters.printer.printToFile.mockRejectedValueOnce(
    new Error("Printing failed"),
  );

  await app.press("Share PDF");

  expect(await app.findByText(/That did not work/)).toBeVisible();
  expect(app.adapters.sharing.shareFile).not.toHaveBeenCalled();
});

describe("a pattern", () => {
  const ACTIVITY_ID = "7b0c8d52-55a1-4a0e-9c57-0d3f6a1e2b44";

  function renderPattern(name) {
    return renderAtTime(ROUTES.INSIGHTS, {
      records: {
        activities: [{ id: ACTIVITY_ID, name, isHidden: false }],
        registrations: buildActivityPattern(getPastDate(0), ACTIVITY_ID),
      },
    });
  }

  test("has the same sentence in Insights and the report", async () => {
    const sentence =
      "Mood averaged 7.5 on 10 days with “Choir”, and 4.5 on 20 other days.";
    const app = await renderPattern("Choir");

    expect(await app.findByText(sentence)).toBeVisible();
    await app.press("Make a report");
    expect(await shareReport(app)).toContain(sentence);
  });

  test("is left out of both for an own activity that is a medicine", async () => {
    const app = await renderPattern("Sertraline");

    expect(
      await app.findByText(
        "Mood averaged 5.5, with no clear pattern in this period.",
      ),
    ).toBeVisible();
    await app.press("Make a report");
    const html = await shareReport(app);
    expect(html).toContain("No clear pattern");
    expect(html).not.toContain("Sertraline");
  });
});
