import { waitFor } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { getDateDaysAgo, launchInsights } from "../../support/insights.js";
import { buildMoods } from "../../support/moods.js";

const PRINTED_URI = "file:///cache/Print/output.pdf";

beforeEach(() => jest.clearAllMocks());

async function launchReport() {
  const app = await launchInsights([
    ...buildMoods(getDateDaysAgo(1), [4, 6], { text: "Shared text" }),
    ...buildMoods(getDateDaysAgo(2), [1], {
      text: "Private text",
      isPrivate: true,
    }),
  ]);
  printToFileAsync.mockImplementation(async () => {
    await app.adapters.fileSystem.createFile(PRINTED_URI);
    return { uri: PRINTED_URI };
  });
  await app.press("Make a report");
  return app;
}

/** Shares the report, and returns its HTML. */
async function shareReport(app) {
  await app.press("Share PDF");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return printToFileAsync.mock.lastCall[0].html;
}

test("by default, shares figures of shared entries only, also offline", async () => {
  const app = await launchReport();
  app.setOnline(false);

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
  const app = await launchReport();

  await app.press("The registrations themselves", "switch");
  await app.press("Include “Only for me”", "switch");

  expect(await shareReport(app)).toMatch(/Private text.*Shared text/s);
});

test("names the file after the chosen dates", async () => {
  const app = await launchReport();
  const [startDate, endDate] = [getDateDaysAgo(20), getDateDaysAgo(1)];
  await app.pickDateTime("From", startDate);
  await app.pickDateTime("Up to and including", endDate);

  await shareReport(app);

  const uri = `file:///cache/exports/Tidenote-report-${startDate}-to-${endDate}.pdf`;
  expect(shareAsync.mock.lastCall).toMatchObject([
    uri,
    { mimeType: "application/pdf" },
  ]);
  expect(app.adapters.fileSystem.listUris()).toEqual([uri]);
});

test.each([
  ["is reversed", 20, /^The first date is after the last one/],
  ["has no entries", 5, /^Nothing to report on/],
])("refuses a range that %s, and says why", async (_, dayCount, message) => {
  const app = await launchReport();

  await app.pickDateTime("Up to and including", getDateDaysAgo(dayCount));

  expect(await app.findByText(message)).toBeVisible();
  expect(app.getByLabelText("Share PDF")).toBeDisabled();
});

test("shows an error when printing fails", async () => {
  const app = await launchReport();
  printToFileAsync.mockRejectedValueOnce(new Error("Printing failed"));

  await app.press("Share PDF");

  expect(await app.findByText(/That did not work/)).toBeVisible();
  expect(shareAsync).not.toHaveBeenCalled();
});
