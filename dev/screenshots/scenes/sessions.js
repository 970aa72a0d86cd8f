import dayjs from "dayjs";

import { getConnectedClient, LOGINS } from "../../seed/logins.js";

const { client, therapist, newTherapist } = LOGINS;
const clientInLiveSession = getConnectedClient("amira");

const openSessions = (driver) => driver.openTab("Sessions");

async function openFirstRow(driver, name) {
  await driver.page.getByRole("button", { name }).first().click();
  await driver.waitForText("sessionRoom:agenda.title");
}

async function openScheduledRoom(driver) {
  await openSessions(driver);
  await openFirstRow(driver, /^Sessi.* Robin/);
  await driver.waitForText("insights:summary.title");
}

async function openLiveRoom(driver) {
  await openSessions(driver);
  await openFirstRow(driver, /^Sessi.* Amira/);
  await driver.waitForText(/^The third time/);
}

async function openClientSessions(driver) {
  await driver.openTab("Therapy");
  await driver.press(/^Sessi(ons|es) .* Sanne/);
  await driver.waitForText("sessions:statuses.ended");
}

export const scenes = [
  { name: "sessions", login: therapist, open: openSessions },
  { name: "sessions-empty", login: newTherapist, open: openSessions },
  {
    name: "session-new",
    login: therapist,
    async open(driver) {
      await openSessions(driver);
      await driver.press("sessions:list.create");
    },
  },
  {
    name: "session-series",
    login: therapist,
    async open(driver) {
      await openScheduledRoom(driver);
      await driver.press("sessionRoom:actions.bookNext");
      await driver.press("sessions:editor.repeats.weekly", "radio");
    },
  },
  {
    name: "session-tools",
    login: therapist,
    async open(driver) {
      await openScheduledRoom(driver);
      await driver.scrollToText("sessionRoom:actions.assign");
    },
  },
  {
    name: "session-last-notes",
    login: therapist,
    async open(driver) {
      await openScheduledRoom(driver);
      await driver.waitForText(/^The thought/);
      await driver.scrollToText("sessionNotes:lastTitle");
    },
  },
  {
    name: "private-notes",
    login: therapist,
    async open(driver) {
      await driver.press(/^Robin/);
      await driver.press("privateNotes:title");
      await driver.waitForText(/^Brightens/);
    },
  },
  {
    name: "former-clients",
    login: therapist,
    async open(driver) {
      await driver.press("layout:settings");
      await driver.press("privateNotes:former.open");
    },
  },
  { name: "session-scheduled", login: therapist, open: openScheduledRoom },
  {
    name: "session-edit",
    login: therapist,
    async open(driver) {
      await openScheduledRoom(driver);
      await driver.press("sessionRoom:edit");
    },
  },
  { name: "session-live", login: therapist, open: openLiveRoom },
  {
    name: "session-video-link",
    login: therapist,
    async open(driver) {
      await openLiveRoom(driver);
      await driver.press("sessionRoom:video.change");
    },
  },
  {
    name: "session-left-live",
    login: therapist,
    async open(driver) {
      await openLiveRoom(driver);
      await driver.setTime(dayjs().add(1, "day"));
      await driver.waitForText("sessions:statuses.leftLive");
    },
  },
  {
    name: "session-missed",
    login: getConnectedClient("jonas"),
    async open(driver) {
      await driver.openTab("Therapy");
      await driver.press(/^Sessi(ons|es) .* Sanne/);
      await openFirstRow(driver, /(Missed|Gemist)$/);
    },
  },
  {
    name: "session-join",
    login: clientInLiveSession,
    open: (driver) => driver.waitForText("sessions:home.join"),
  },
  {
    name: "session-live-client",
    login: clientInLiveSession,
    async open(driver) {
      await driver.press("sessions:home.join");
      await driver.waitForText(/^Two stops by train/);
      await driver.scrollToText(/^(Notes|Notities)$/);
    },
  },
  {
    name: "session-scheduled-client",
    login: client,
    async open(driver) {
      await driver.press("sessions:home.next");
      await driver.waitForText("insights:summary.title");
    },
  },
  { name: "sessions-client", login: client, open: openClientSessions },
  {
    name: "session-ended",
    login: client,
    async open(driver) {
      await openClientSessions(driver);
      await openFirstRow(driver, /(Ended|Afgelopen)$/);
      await driver.waitForText(/^The thought/);
    },
  },
];
