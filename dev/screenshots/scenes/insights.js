import { LOGINS } from "../../seed/logins.js";

const openInsights = ({ press }) => press("insights:week.label");

// The cards below the screen mount at the first scroll.
const scrollDown = ({ scrollToText }) => scrollToText("insights:meanMood");

function createPeriodOpener(dayCount) {
  return async (driver) => {
    await openInsights(driver);
    await driver.press(new RegExp(`^${dayCount} `), "radio");
  };
}

async function selectPoint(driver) {
  await openInsights(driver);
  await driver.press(/^(Chart|Grafiek) /, "img");
}

async function openPatterns(driver) {
  await createPeriodOpener(90)(driver);
  await scrollDown(driver);
  await driver.press("insights:calendar.previousMonth");
  await driver.scrollToText("insights:patterns.byWeekday");
}

function createLongViewOpener(periodKey, sectionKey) {
  return async (driver) => {
    await openInsights(driver);
    await driver.press(periodKey, "radio");
    if (sectionKey) {
      await scrollDown(driver);
      await driver.scrollToText(sectionKey);
    }
  };
}

async function openDay(driver) {
  await openInsights(driver);
  await driver.press(/\d[.,]\d(,| uit) \d+ registrati/);
}

async function openReport(driver) {
  await createPeriodOpener(30)(driver);
  await scrollDown(driver);
  await driver.waitForText("insights:feelings.title");
  await driver.press("report:link.label");
  await driver.waitForText("report:contents");
}

const login = LOGINS.client;

export const scenes = [
  { name: "insights", login, open: createPeriodOpener(30) },
  { name: "insights-7-days", login, open: selectPoint },
  { name: "insights-90-days", login, open: createPeriodOpener(90) },
  {
    name: "insights-year",
    login,
    open: createLongViewOpener("insights:periods.year"),
  },
  {
    name: "insights-associations",
    login,
    open: createLongViewOpener(
      "insights:periods.year",
      "insights:associations.more",
    ),
  },
  {
    name: "insights-year-grid",
    login,
    open: createLongViewOpener(
      "insights:periods.all",
      "insights:yearGrid.title",
    ),
  },
  { name: "insights-patterns", login, open: openPatterns },
  { name: "insights-day", login, open: openDay },
  { name: "insights-empty", login: LOGINS.newClient, open: openInsights },
  { name: "report", login, open: openReport },
];
