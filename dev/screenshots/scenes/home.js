import dayjs from "dayjs";

import { LOGINS } from "../../seed/logins.js";

const HOURS_BY_DAY_PART = { morning: 8, afternoon: 14, evening: 20, night: 1 };

async function openCheckIn({ press }) {
  await press(/^\D*4\D+10$/);
  await press("journal:feelings.anxious");
}

export const scenes = [
  {
    name: "home",
    login: LOGINS.client,
    open: ({ waitForText }) => waitForText("home:today.title"),
  },
  { name: "home-new", login: LOGINS.newClient },
  {
    name: "home-week",
    login: LOGINS.client,
    open: ({ scrollToText }) => scrollToText("insights:week.title"),
  },
  ...Object.entries(HOURS_BY_DAY_PART).map(([dayPart, hour]) => ({
    name: `home-${dayPart}`,
    login: LOGINS.soloClient,
    async open({ setTime, waitForText }) {
      await waitForText("home:today.title");
      await setTime(dayjs().hour(hour));
    },
  })),
  { name: "check-in", login: LOGINS.client, open: openCheckIn },
  {
    name: "check-in-saved",
    login: LOGINS.soloClient,
    async open(driver) {
      await openCheckIn(driver);
      await driver.press("common:save");
      await driver.waitForText("checkIn:optionalStep");
    },
  },
];
