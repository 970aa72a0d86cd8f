import { LOGINS } from "../../seed/logins.js";

const ASSIGNED_TITLE = /^Fifteen minutes of worry time/;

const openTasks = (driver) => driver.openTab("Tasks");

async function openAssignedTaskEditor(driver) {
  await driver.press(ASSIGNED_TITLE);
  await driver.press("common:edit");
}

async function openAssignedTasks(driver, clientName = /Robin/) {
  await driver.press(clientName);
  await driver.press("connections:detail.sections.tasks", "radio");
}

export const scenes = [
  {
    name: "tasks",
    login: LOGINS.client,
    async open(driver) {
      await openTasks(driver);
      await driver.waitForText("tasks:groups.overdue");
    },
  },
  {
    name: "tasks-today",
    login: LOGINS.client,
    open: (driver) => driver.scrollToText("tasks:today.title"),
  },
  {
    name: "task",
    login: LOGINS.client,
    open: (driver) => driver.press(ASSIGNED_TITLE),
  },
  { name: "task-editor", login: LOGINS.client, open: openAssignedTaskEditor },
  {
    name: "tasks-empty",
    login: LOGINS.newClient,
    async open(driver) {
      await openTasks(driver);
      await driver.waitForText("tasks:empty.title");
    },
  },
  {
    name: "task-editor-error",
    login: LOGINS.newClient,
    async open(driver) {
      await openTasks(driver);
      await driver.press("tasks:newTask");
      await driver.press("common:save");
    },
  },
  {
    name: "reminder-settings",
    login: LOGINS.newClient,
    async open(driver) {
      await driver.press("layout:settings");
      await driver.press("reminders:settings.journal", "switch");
      await driver.scrollToText("reminders:settings.title");
    },
  },
  {
    name: "assigned-tasks",
    login: LOGINS.therapist,
    async open(driver) {
      await openAssignedTasks(driver);
      await driver.press(/^(Steps|Stappen) .* worry time$/);
    },
  },
  {
    name: "assigned-tasks-empty",
    login: LOGINS.therapist,
    open: (driver) => openAssignedTasks(driver, /Mei Lin/),
  },
  {
    name: "assign-task",
    login: LOGINS.therapist,
    async open(driver) {
      await openAssignedTasks(driver, /Maximiliane/);
      await driver.press("tasks:assign.title");
    },
  },
];
