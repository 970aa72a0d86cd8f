import { LOGINS } from "../../seed/logins.js";

const openInsights = ({ press }) => press("insights:week.label");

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
  await driver.press("insights:calendar.previousMonth");
  await driver.scrollToText("insights:patterns.title");
}

async function openDay(driver) {
  await openInsights(driver);
  await driver.press(/\d[.,]\d(,| uit) \d+ registrati/);
}

async function openReport(driver) {
  await createPeriodOpener(30)(driver);
  await driver.press("report:link.label");
}

const login = LOGINS.client;

export const scenes = [
  { name: "insights", login, open: createPeriodOpener(30) },
  { name: "insights-7-days", login, open: selectPoint },
  { name: "insights-90-days", login, open: createPeriodOpener(90) },
  { name: "insights-patterns", login, open: openPatterns },
  { name: "insights-day", login, open: openDay },
  { name: "insights-empty", login: LOGINS.newClient, open: openInsights },
  { name: "report", login, open: openReport },
];
