import { LOGINS } from "../../seed/logins.js";

const openJournal = ({ openTab }) => openTab("Journal");

async function searchJournal(driver, searchText) {
  await openJournal(driver);
  await driver.fill("journal:filters.search", searchText);
}

async function openThought(driver) {
  await searchJournal(driver, "not good enough");
  await driver.page
    .getByText(/^They are going to find out/)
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
    open: ({ press }) => press(/^\D*7\D+10$/),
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
  { name: "journal-empty", login: LOGINS.newClient, open: openJournal },
];
