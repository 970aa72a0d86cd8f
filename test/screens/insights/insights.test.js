import { fireEvent } from "@testing-library/react-native";
import dayjs from "dayjs";

import { getDateDaysAgo, launchInsights } from "../../support/insights.js";
import { buildMoods } from "../../support/moods.js";

test("says that it needs three registrations, and offers a new one", async () => {
  const app = await launchInsights(buildMoods(getDateDaysAgo(0), [4, 6]));

  expect(
    await app.findByText("Insights needs at least 3 registrations"),
  ).toBeVisible();
  expect(app.queryByLabelText(/^Chart of/)).toBeNull();
  await app.press("New registration");
  expect(await app.findByLabelText("Only for me")).toBeOnTheScreen();
});

test("three older entries make an empty period, and show in a longer one", async () => {
  const app = await launchInsights(buildMoods(getDateDaysAgo(10), [4, 4, 5]));

  expect(await app.findByText("No registrations in this period")).toBeVisible();
  expect(app.queryByText(/needs at least 3/)).toBeNull();
  await app.press("30 days", "radio");
  expect(await app.findByText("3 registrations on 1 of 30 days")).toBeVisible();
});

test("shows the counts, and no comparison that rests on too few entries", async () => {
  const app = await launchInsights([
    ...buildMoods(getDateDaysAgo(1), [4, 6], {
      type: "thought",
      feelings: ["tired"],
    }),
    ...buildMoods(getDateDaysAgo(2), [8], { feelings: ["cosy"] }),
  ]);

  expect(await app.findByLabelText("Thought: 2")).toBeVisible();
  expect(app.getByLabelText("Tired: 2")).toBeVisible();
  expect(app.getByLabelText("Cosy: 1")).toBeVisible();
  expect(app.getByText("No comparison with the period before")).toBeVisible();
  expect(app.getAllByText(/^Too few registrations/)).toHaveLength(2);
});

test("shows each comparison with the number of entries that it rests on", async () => {
  const app = await launchInsights([
    ...buildMoods(getDateDaysAgo(1), [3, 3, 3, 3, 3], { time: "08:00" }),
    ...buildMoods(getDateDaysAgo(2), [7, 7, 7, 7, 7], { time: "20:00" }),
    ...buildMoods(getDateDaysAgo(9), [6, 6, 6, 6, 7]),
  ]);
  const weekday = dayjs(getDateDaysAgo(2)).format("dddd");

  expect(
    await app.findByText("1.2 lower than the period before"),
  ).toBeVisible();
  expect(
    app.getByText("From 6.2 (5 registrations) to 5.0 (10)."),
  ).toBeVisible();
  expect(
    app.getByText("Highest in the evening, lowest in the morning."),
  ).toBeVisible();
  expect(
    app.getByLabelText(`${weekday}: average mood 7.0, 5 registrations`),
  ).toBeVisible();
});

test("steps over a gap to the previous point, and opens its entries", async () => {
  const app = await launchInsights([
    ...buildMoods(getDateDaysAgo(1), [4, 6]),
    ...buildMoods(getDateDaysAgo(4), [8], { text: "Swam in the sea." }),
  ]);

  await app.press("Previous point");
  await app.press(/^Selected point.*mood 8\.0, 1 registration$/);

  expect(await app.findByText("Swam in the sea.")).toBeVisible();
  expect(app.queryByText("A quiet day.")).toBeNull();
});

test("a day of an earlier month opens its entries, and an entry its editor", async () => {
  const date = dayjs().subtract(1, "month").format("YYYY-MM-15");
  const app = await launchInsights([
    ...buildMoods(date, [2, 3]),
    ...buildMoods(date, [8], { text: "Swam in the sea." }),
  ]);

  await app.press("Previous month");
  await app.press(/ 15 .*average mood 4\.3, 3 registrations$/);
  fireEvent.press(await app.findByText("Swam in the sea."));

  expect(await app.findByDisplayValue("Swam in the sea.")).toBeOnTheScreen();
});

test("Home's card reads out the means of the last seven days", async () => {
  const app = await launchInsights([
    ...buildMoods(getDateDaysAgo(1), [4, 4, 5]),
    ...buildMoods(getDateDaysAgo(7), [9]),
  ]);
  await app.findByLabelText(/^Chart of/);

  await app.press("Back");

  expect(await app.findByLabelText(/Open Insights/)).toHaveAccessibilityValue({
    text: /^[^:]+: 4\.3$/,
  });
});
