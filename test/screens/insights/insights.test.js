import { act, fireEvent } from "@testing-library/react-native";
import dayjs from "dayjs";
import { Dimensions } from "react-native";

import { ROUTES } from "#constants/routes";
import { toInstant } from "#domain/common/calendar";
import { createEndedSessionsQuery } from "#services/sessions/sessionQueries";

import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderAtTime } from "../../support/app/renderAtTime.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { getPastDate } from "../../support/insights/insights.js";
import { buildMoods } from "../../support/insights/moods.js";

/** Renders the 7-day Insights of a client who has `registrations`. */
function renderInsights(registrations) {
  return renderAtTime(ROUTES.INSIGHTS, {
    params: { dayCount: 7 },
    records: { registrations },
  });
}

test("says that it needs three registrations, and offers a new one", async () => {
  const app = await renderInsights(buildMoods(getPastDate(0), [4, 6]));

  expect(
    await app.findByText("Insights needs at least 3 registrations"),
  ).toBeVisible();
  expect(app.queryByLabelText(/^Chart of/)).toBeNull();
  await app.press("New registration");
  expect(await app.findByLabelText("Only for me")).toBeOnTheScreen();
});

test("three older entries make an empty period, and show in a longer one", async () => {
  const app = await renderInsights(buildMoods(getPastDate(10), [4, 4, 5]));

  expect(await app.findByText("No registrations in this period")).toBeVisible();
  expect(app.queryByText(/needs at least 3/)).toBeNull();
  await app.press("30 days", "radio");
  expect(await app.findByText("3 registrations on 1 of 30 days")).toBeVisible();
});

test("shows the counts, and no comparison that rests on too few entries", async () => {
  const app = await renderInsights([
    ...buildMoods(getPastDate(1), [4, 6], {
      type: "thought",
      feelings: ["tired"],
    }),
    ...buildMoods(getPastDate(2), [8], { feelings: ["cosy"] }),
  ]);

  expect(await app.findByLabelText("Thought: 2")).toBeVisible();
  expect(app.getByLabelText("Tired: 2")).toBeVisible();
  expect(app.getByLabelText("Cosy: 1")).toBeVisible();
  expect(app.queryByText(/the period before/)).toBeNull();
  expect(app.queryByText(/^Mood by (weekday|part)/)).toBeNull();
});

test("shows the change with the number of entries that it rests on", async () => {
  const app = await renderInsights([
    ...buildMoods(getPastDate(1), [3, 3, 3, 3, 3], { time: "08:00" }),
    ...buildMoods(getPastDate(2), [7, 7, 7, 7, 7], { time: "20:00" }),
    ...buildMoods(getPastDate(9), [6, 6, 6, 6, 7]),
  ]);

  expect(
    await app.findByText("1.2 lower than the period before"),
  ).toBeVisible();
  expect(
    app.getByText("From 6.2 (5 registrations) to 5.0 (10)."),
  ).toBeVisible();
});

test("steps over a gap to the previous point, and opens its entries", async () => {
  const app = await renderInsights([
    ...buildMoods(getPastDate(1), [4, 6]),
    ...buildMoods(getPastDate(4), [8], { text: "Swam in the sea." }),
  ]);

  await app.press("Previous point");
  await app.press(/^Selected point.*mood 8\.0, 1 registration$/);

  expect(await app.findByText("Swam in the sea.")).toBeVisible();
  expect(app.queryByText("A quiet day.")).toBeNull();
});

test("a day of an earlier month opens its entries, and an entry its editor", async () => {
  const date = "2027-01-15";
  const app = await renderInsights([
    ...buildMoods(date, [2, 3]),
    ...buildMoods(date, [8], { text: "Swam in the sea." }),
  ]);

  await app.press("Previous month");
  await app.press(/ 15 .*average mood 4\.3, 3 registrations$/);
  fireEvent.press(await app.findByText("Swam in the sea."));

  expect(await app.findByDisplayValue("Swam in the sea.")).toBeOnTheScreen();
});

describe("Home's card", () => {
  const registrations = [
    ...buildMoods(getPastDate(1), [4, 4, 5]),
    ...buildMoods(getPastDate(7), [9]),
  ];
  const renderHome = () =>
    renderAtTime(ROUTES.HOME, { records: { registrations } });

  test("reads out the means of the last seven days", async () => {
    const app = await renderHome();

    await waitUntil(() =>
      expect(app.getByLabelText(/Open Insights/)).toHaveAccessibilityValue({
        text: /^[^:]+: 4\.3$/,
      }),
    );
  });

  test("opens Insights for those days", async () => {
    const app = await renderHome();

    await app.press(/Open Insights/);

    expect(
      await app.findByText("3 registrations on 1 of 7 days"),
    ).toBeVisible();
  });
});

describe("a long journal", () => {
  const OLD_DATE = getPastDate(500);
  const registrations = [
    ...buildMoods(getPastDate(0), [4, 6]),
    ...buildMoods(getPastDate(200), [8, 9], { text: "Swam in the sea." }),
    ...buildMoods(OLD_DATE, [2]),
  ];

  const renderLongJournal = (options) =>
    renderAtTime(ROUTES.INSIGHTS, { records: { registrations }, ...options });

  test("Year shows weekly means, and opens a week's registrations", async () => {
    const app = await renderLongJournal();

    await app.press("Year", "radio");
    expect(
      await app.findByText("4 registrations on 2 of 365 days"),
    ).toBeVisible();
    await app.press("Previous point");
    await app.press(/^Selected point. Week of .*mood 8\.5, 2 registrations$/);

    expect(await app.findAllByText("Swam in the sea.")).toHaveLength(2);
  });

  test("All spans the journal, and its year grid opens an old month", async () => {
    const month = dayjs(OLD_DATE).format("MMMM YYYY");
    const app = await renderLongJournal();

    await app.press("All", "radio");
    expect(
      await app.findByText("5 registrations on 3 of 501 days"),
    ).toBeVisible();
    await app.press("Previous year");
    await app.press(`${month}: mood 2.0, 1 registration`);

    expect(await app.findByText(month)).toBeVisible();
    expect(app.getByLabelText("Previous year")).toBeDisabled();
  });

  test("on a phone, the cards below the screen mount at the first scroll", async () => {
    const window = Dimensions.get("window");
    Dimensions.set({ window: { ...window, height: 844 } });
    addTeardown(() => act(() => Dimensions.set({ window })));
    const app = await renderLongJournal();
    await app.findByLabelText(/^Chart of/);
    expect(app.queryByText("Registrations by type")).toBeNull();

    fireEvent.scroll(app.getByText("Mood by day"));

    expect(await app.findByText("Registrations by type")).toBeVisible();
  });

  test("marks the sessions of the period", async () => {
    const sessions = [0, 7, 60].map((dayCount) => ({
      id: `session-${dayCount}`,
      startedAt: toInstant(getPastDate(dayCount), "10:00"),
    }));
    const app = await renderLongJournal({ connections: [buildConnection()] });
    const chart = await app.findByLabelText(/^Chart of/);

    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
    act(() =>
      app.setQueryValue(
        (services) =>
          createEndedSessionsQuery(services, {
            connectionId: null,
            maxCount: 26,
          }),
        sessions,
      ),
    );

    expect(await app.findByText("2 registrations · Session")).toBeVisible();
    expect(app.getByTestId("markers").props.d.match(/M/g)).toHaveLength(2);
  });
});
