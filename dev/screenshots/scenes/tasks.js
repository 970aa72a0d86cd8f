import { LOGINS } from "../../seed/logins.js";

const ASSIGNED_TITLE = /^Fifteen minutes of worry time/;
const WALK_TITLE = /^A walk after lunch/;

const openTasks = (driver) => driver.openTab("Tasks");

async function openTask(driver, title) {
  await openTasks(driver);
  await driver.press(title);
}

const chooseRating = (driver, rating) =>
  driver.press(new RegExp(`^${rating} (of|van) 10$`), "radio");

async function openAssignedTaskEditor(driver) {
  await openTask(driver, ASSIGNED_TITLE);
  await driver.press("common:edit");
}

async function openAssignedTasks(driver, clientName = /Robin/) {
  await driver.press(clientName);
  await driver.press("clientDetail:sections.tasks", "radio");
}

async function chooseAssignedKind(driver, kindName) {
  await openAssignedTasks(driver, /Maximiliane/);
  await driver.press("tasks:assign.title");
  await driver.press("tasks:editor.kind");
  await driver.press(`tasks:kinds.${kindName}.name`, "radio");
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
    open: (driver) => openTask(driver, ASSIGNED_TITLE),
  },
  { name: "task-editor", login: LOGINS.client, open: openAssignedTaskEditor },
  {
    name: "exercise-activity",
    login: LOGINS.client,
    async open(driver) {
      await openTask(driver, WALK_TITLE);
      await chooseRating(driver, 3);
    },
  },
  {
    name: "exercise-ladder",
    login: LOGINS.client,
    open: (driver) => openTask(driver, /^Taking the tram/),
  },
  {
    name: "exercise-outcome",
    login: LOGINS.client,
    open: (driver) => openTask(driver, /^Ask a question/),
  },
  {
    name: "exercise-skip",
    login: LOGINS.client,
    async open(driver) {
      await openTask(driver, WALK_TITLE);
      await driver.press("attempts:skipped");
    },
  },
  {
    name: "exercise-results",
    login: LOGINS.client,
    async open(driver) {
      await openTask(driver, WALK_TITLE);
      await driver.scrollToText("attempts:results.title");
    },
  },
  {
    name: "exercise-recap",
    login: LOGINS.soloClient,
    async open(driver) {
      await openTask(driver, WALK_TITLE);
      await driver.waitForText("attempts:results.title");
      // An earlier capture of this preview has finished today's walk.
      if (await driver.findByRole("attempts:start").isVisible()) {
        await chooseRating(driver, 3);
        await driver.press("attempts:start");
        await driver.waitForText("attempts:afterHint");
        await chooseRating(driver, 7);
        await driver.press("attempts:finish");
      }
      await driver.waitForText("attempts:recap.better");
    },
  },
  {
    name: "task-kinds",
    login: LOGINS.newClient,
    async open(driver) {
      await openTasks(driver);
      await driver.press("tasks:newTask");
      await driver.press("tasks:editor.kind");
    },
  },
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
    name: "assigned-results",
    login: LOGINS.therapist,
    async open(driver) {
      await openAssignedTasks(driver);
      await driver.waitForText(WALK_TITLE);
    },
  },
  {
    name: "assign-starter",
    login: LOGINS.therapist,
    async open(driver) {
      await openAssignedTasks(driver, /Maximiliane/);
      await driver.press("tasks:assign.title");
      await driver.press("tasks:assign.chooseStarter");
      await driver.press("tasks:starters.fearLadder.title", "radio");
      await driver.scrollToText("tasks:editor.startDate");
    },
  },
  {
    name: "assign-article",
    login: LOGINS.therapist,
    async open(driver) {
      await chooseAssignedKind(driver, "article");
      await driver.press("tasks:editor.article");
      await driver.page.getByRole("radio").nth(20).waitFor();
    },
  },
  {
    name: "assign-questionnaire",
    login: LOGINS.therapist,
    async open(driver) {
      await chooseAssignedKind(driver, "questionnaire");
      await driver.press("questionnaires:choice.label");
      await driver.waitForText(/^\d+ (questions|vragen)$/);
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
