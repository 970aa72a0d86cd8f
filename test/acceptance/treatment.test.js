import { randomUUID } from "node:crypto";

import { addDays, toDeviceDate } from "#domain/common/calendar";

import { TEST_ENVIRONMENT } from "../../dev/emulators/environments.js";
import { createClient, createTherapist } from "../support/account/accounts.js";
import { runAdminProcess } from "../support/admin/adminProcess.js";
import {
  buildNineItemPanel,
  writeFhirFile,
} from "../support/admin/fhirFiles.js";
import { launchApp } from "../support/app/launchApp.jsx";
import { sendText } from "../support/chat/chatScreen.js";
import { waitUntil } from "../support/common/waitUntil.js";
import {
  openClientDetail,
  submitInviteCode,
} from "../support/connections/connections.js";
import { writeRegistrations } from "../support/journal/journal.js";
import { answerQuestions } from "../support/progress/progressActions.js";

// It drives two apps through about 70 steps.
jest.setTimeout(300_000);

const ENTRY_TEXT = "A hard meeting";

async function publishQuestionnaire() {
  const id = randomUUID();
  const title = `Scale ${id}`;
  const path = writeFhirFile({ ...buildNineItemPanel(), title }, `${id}.json`);
  await runAdminProcess(
    ...["--project", TEST_ENVIRONMENT.projectId],
    ...["questionnaires", "publish", path],
  );
  return title;
}

async function connectByInvite(therapistApp, clientApp) {
  await therapistApp.openTab("Invite");
  await therapistApp.press("Create code");
  const codeText = await therapistApp.findByText(/^\w{4}-\w{4}$/);
  await clientApp.openTab("Therapy");
  await submitInviteCode(clientApp, codeText.props.children);
  await clientApp.findByText(/can keep a treatment record/);
  await clientApp.press("Agree and connect");
  await clientApp.findByLabelText("Chat with Sam Vos");
  await therapistApp.openTab("Clients");
  await openClientDetail(therapistApp);
}

async function bookSeries(app) {
  await app.press("Sessions with Robin");
  await app.press("New session");
  await app.pickDateTime("Date", addDays(toDeviceDate(new Date()), 5));
  await app.pickDateTime("Time", "14:30");
  await app.press("Weekly", "radio");
  await app.press("Number of sessions");
  await app.press("4 sessions", "radio");
  await app.press("Save");
  await app.findByText("Session saved");
  await app.press("Back");
}

async function assignHomework(app, questionnaireTitle) {
  await app.press("To-dos", "radio");
  await app.press("Assign a to-do");
  await app.fill("Title", "Call a friend");
  await app.press("Assign");
  await app.press("Assign a to-do");
  await app.press("Kind");
  await app.press("Questionnaire", "radio");
  await app.press("Questionnaire to answer");
  await app.press(questionnaireTitle, "radio");
  await app.press("Assign");
}

async function doHomework(app, questionnaireTitle) {
  await app.openTab("Tasks");
  await app.press("Call a friend", "checkbox");
  await app.press(new RegExp(`^${questionnaireTitle}`));
  await app.press("Answer the questions");
  await answerQuestions(app, [...Array(8).fill("Sometimes"), "Never"]);
  await app.press("Finish");
  await app.findByText("Result");
}

async function replyToEntry(app) {
  await app.press("Registrations", "radio");
  await app.press("Reply in chat");
  await sendText(app, "Tell me more");
  await app.findByText("Sent");
  await app.press("Back");
}

test("a treatment runs from the invite to a discharge with its record", async () => {
  const questionnaireTitle = await publishQuestionnaire();
  const client = await createClient();
  await writeRegistrations(client, [{ text: ENTRY_TEXT }]);
  const therapistApp = await launchApp({ account: await createTherapist() });
  const clientApp = await launchApp({ account: client });
  const { fileSystem, printer, sharing } = therapistApp.adapters;

  await connectByInvite(therapistApp, clientApp);
  await bookSeries(therapistApp);
  await assignHomework(therapistApp, questionnaireTitle);
  await doHomework(clientApp, questionnaireTitle);
  await replyToEntry(therapistApp);
  await therapistApp.press("Overview", "radio");
  await therapistApp.findByText(/^8 of 27/);
  await therapistApp.findAllByText("Done");

  await therapistApp.press("End treatment");
  await therapistApp.findByText("4 booked sessions");
  await therapistApp.press("Treatment record");
  await therapistApp.press("Share PDF");
  await therapistApp.findByText(/^Created\./);
  await therapistApp.fill("Closing message (optional)", "Take care, Robin.");
  await therapistApp.press("Send and end treatment");
  await therapistApp.press("End treatment now");
  await therapistApp.findByText("No clients yet");

  const [[record]] = printer.printToFile.mock.calls;
  expect(record).toMatch(/4 not started.*8 of 27.*Call a friend.*Done/s);
  expect(record).not.toContain(ENTRY_TEXT);
  const [[uri]] = sharing.shareFile.mock.calls;
  await waitUntil(async () =>
    expect(await fileSystem.hasFile(uri)).toBe(false),
  );

  const homeApp = await clientApp.restart();
  await homeApp.findByText("Your treatment has ended");
  await homeApp.press("2 unread messages");
  expect(await homeApp.findByText("Take care, Robin.")).toBeVisible();
  expect(homeApp.getByText("Tell me more")).toBeVisible();
});
