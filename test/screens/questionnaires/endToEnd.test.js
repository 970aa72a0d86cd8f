import { randomUUID } from "node:crypto";

import { ROUTES } from "#constants/routes";

import { TEST_ENVIRONMENT } from "../../../dev/emulators/environments.js";
import { createConnectedUsers } from "../../support/account/accounts.js";
import { runAdminProcess } from "../../support/admin/adminProcess.js";
import {
  buildNineItemPanel,
  writeFhirFile,
} from "../../support/admin/fhirFiles.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { readCollection } from "../../support/firebase/adminFirestore.js";
import { waitForTextRemoval } from "../../support/journal/journal.js";
import { answerQuestions } from "../../support/progress/progressActions.js";
import { launchRoute, openRoute } from "../../support/app/launchRoute.js";

test("a published instrument is assigned, answered offline, and scored on the therapist's screen", async () => {
  const id = randomUUID();
  const title = `Scale ${id}`;
  const path = writeFhirFile({ ...buildNineItemPanel(), title }, `${id}.json`);
  await runAdminProcess(
    ...["--project", TEST_ENVIRONMENT.projectId],
    ...["questionnaires", "publish", path],
  );
  const { client, therapist, connectionId } = await createConnectedUsers();

  const therapistApp = await launchRoute(therapist, ROUTES.ASSIGN_TASK, {
    connectionId,
  });
  await therapistApp.findByText("For Robin");
  await therapistApp.press("Kind");
  await therapistApp.press("Questionnaire", "radio");
  await therapistApp.press("Questionnaire to answer");
  await therapistApp.press(title, "radio");
  await therapistApp.press("Weekly", "radio");
  await therapistApp.press("Assign");
  await waitForTextRemoval(therapistApp, "Assign a to-do");
  openRoute(therapistApp, ROUTES.SHARED_PROGRESS, { connectionId });
  await therapistApp.findByText(/^No shared answers/);

  const clientApp = await launchApp({ account: client });
  await clientApp.openTab("Tasks");
  await clientApp.press(new RegExp(`^${title}`));
  await clientApp.press("Answer the questions");
  await clientApp.findByText("Sam Vos will see this");
  clientApp.setOnline(false);
  await answerQuestions(clientApp, [
    ...Array(3).fill("Always"),
    ...Array(5).fill("Sometimes"),
  ]);
  await clientApp.press("Sometimes", "radio");
  await clientApp.press("Back to the questionnaire");
  await clientApp.press("Next");
  await clientApp.press("Finish");
  await clientApp.findByText("Result");
  expect(
    await readCollection(`users/${client.id}/questionnaireResponses`),
  ).toEqual([]);

  clientApp.setOnline(true);

  expect(
    await therapistApp.findByText("15 of 27 · Moderately severe"),
  ).toBeVisible();
  await therapistApp.press(/Self-harm question above zero$/);
  expect(await therapistApp.findByText("Topic 9")).toBeVisible();
});
