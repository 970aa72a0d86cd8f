import { LOGINS } from "../../seed/logins.js";

const openJournal = ({ openTab }) => openTab("Journal");

async function searchJournal(driver, searchText) {
  await openJournal(driver);
  await driver.fill("journal:filters.search", searchText);
}

async function openThought(driver) {
  await searchJournal(driver, "not good enough");
  await driver.page
    .getByText(/not good enough for this job/)
    .first()
    .click();
}

export const scenes = [
  { name: "journal", login: LOGINS.client, open: openJournal },
  {
    name: "journal-search",
    login: LOGINS.client,
    open: (driver) => searchJournal(driver, "noor"),
  },
  {
    name: "journal-date-range",
    login: LOGINS.client,
    async open(driver) {
      await openJournal(driver);
      await driver.press("journal:filters.allDates");
    },
  },
  {
    name: "registration-new",
    login: LOGINS.client,
    open: ({ press }) => press("journal:newRegistration"),
  },
  {
    name: "registration-earlier-year",
    login: LOGINS.client,
    async open(driver) {
      await driver.press("journal:newRegistration");
      await driver.press("journal:editor.date");
      await driver.fill(/^Picker value$/, "2025-09-24");
      await driver.press(/^(Done|Klaar), /);
      await driver.scrollToText("journal:editor.date");
    },
  },
  {
    name: "activities",
    login: LOGINS.client,
    async open({ press }) {
      await press("journal:newRegistration");
      await press("activities:edit");
    },
  },
  {
    name: "activity-new",
    login: LOGINS.client,
    async open({ press }) {
      await press("journal:newRegistration");
      await press("activities:add");
    },
  },
  {
    name: "journal-activity-filter",
    login: LOGINS.client,
    async open(driver) {
      await openJournal(driver);
      await driver.press("activities:filter.label");
    },
  },
  {
    name: "registration-errors",
    login: LOGINS.client,
    async open({ press }) {
      await press("journal:newRegistration");
      await press("common:save");
    },
  },
  {
    name: "registration-edit",
    login: LOGINS.client,
    async open(driver) {
      await openThought(driver);
      await driver.scrollToText("journal:thoughtRecord.edit");
    },
  },
  {
    name: "thought-record",
    login: LOGINS.client,
    async open(driver) {
      await openThought(driver);
      await driver.press("journal:thoughtRecord.edit");
      await driver.press("journal:thoughtRecord.next");
    },
  },
  {
    name: "journal-draft",
    login: LOGINS.soloClient,
    async open(driver) {
      await openJournal(driver);
      await driver.press("journal:newRegistration");
      await driver.fill("journal:editor.text", "On the way home I noticed");
      await driver.press("journal:editor.addOwnFeeling");
      await driver.fill("journal:editor.ownFeeling", "Wistful");
      await driver.press("common:back");
    },
  },
  {
    name: "journal-conflict",
    login: LOGINS.soloClient,
    open: (driver) => searchJournal(driver, "on the tablet"),
  },
  {
    name: "journal-conflict-choice",
    login: LOGINS.soloClient,
    async open(driver) {
      await searchJournal(driver, "on the tablet");
      await driver.press("journal:conflict.choose");
    },
  },
  {
    name: "journal-drafts",
    login: LOGINS.soloClient,
    async open({ press, fill }) {
      for (const text of ["What Noor said at lunch", "Could not sleep"]) {
        await press(/^\D*5\D+10$/);
        await press("checkIn:writeMore");
        await fill("journal:editor.text", text);
        await press("common:back");
      }
      await press("journal:draft.choose");
    },
  },
  { name: "journal-empty", login: LOGINS.newClient, open: openJournal },
];
