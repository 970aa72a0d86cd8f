// The app, the functions and the rules are deployed apart and share no code, so
// each states its own limits, languages and collection names.
import { Buffer } from "node:buffer";

import { difference } from "es-toolkit";

import * as account from "#domain/account/account";
import { MOOD_DAY_COUNT, SUMMARY_BATCH_SIZE } from "#domain/caseload/summary";
import * as attachment from "#domain/chat/attachment";
import * as message from "#domain/chat/message";
import { LANGUAGES } from "#domain/common/language";
import { MAX_PHONE_NUMBER_LENGTH } from "#domain/crisis/phoneNumber";
import { MAX_GOAL_LENGTH } from "#domain/goals/goal";
import * as helpTicket from "#domain/helpdesk/helpTicket";
import { INVITE_CODE_LENGTH } from "#domain/invites/invite";
import { MAX_FEELING_COUNT } from "#domain/journal/feelings";
import * as registration from "#domain/journal/registration";
import { DIRECTIONS } from "#domain/questionnaires/instruments";
import * as questionnaire from "#domain/questionnaires/questionnaire";
import * as safetyPlan from "#domain/safetyPlan/safetyPlan";
import { MAX_NOTE_LENGTH } from "#domain/sessionNotes/sessionNotes";
import { MAX_TOPIC_LENGTH } from "#domain/sessions/session";
import * as sessionForm from "#domain/sessions/sessionForm";
import { MAX_COMPLETION_COUNT } from "#domain/tasks/occurrence";
import * as schedule from "#domain/tasks/schedule";
import * as task from "#domain/tasks/task";
import { TASK_KIND_NAMES, TASK_KINDS } from "#domain/tasks/taskKinds";
import { CHUNK_BYTES } from "#services/media/attachmentFiles";
import { MAX_SAVE_IDS } from "#domain/conflicts/saveHistory";

import * as serverUser from "../../functions/src/account/registerUser.js";
import { CODE_LENGTH } from "../../functions/src/account/signInCodes.js";
import * as serverMessage from "../../functions/src/connections/closingMessage.js";
import * as serverPhone from "../../functions/src/connections/sharePhoneNumber.js";
import * as serverInvite from "../../functions/src/invites/createInvite.js";
import { TEMPLATES_BY_LANGUAGE } from "../../functions/src/mail/renderMail.js";
import { SUMMARY_DAY_COUNT } from "../../functions/src/summaries/summarizeRegistrations.js";
import { MAX_CONNECTION_COUNT } from "../../functions/src/summaries/updateSummaries.js";
import { MAX_SAVE_ID_COUNT } from "../../functions/src/sync/openSyncedCollection.js";
import { MAX_PAST_SCHEDULE_COUNT } from "../../functions/src/tasks/applyTherapistEdit.js";
import * as serverTask from "../../functions/src/tasks/assignedTaskSchema.js";
import {
  getRuleMaximum,
  getRuleText,
  getRuleValues,
} from "./support/parseRules.js";

const { MAX_THOUGHT_RECORD_TEXT_LENGTH } = registration;

const APP_MAXIMUMS = {
  "users.displayName": account.MAX_DISPLAY_NAME_LENGTH,
  "users.gpPhone": MAX_PHONE_NUMBER_LENGTH,
  "users.customCrisisPhone": MAX_PHONE_NUMBER_LENGTH,
  "users.saveIds": MAX_SAVE_IDS,
  "registrations.mood": registration.MAX_MOOD,
  "registrations.moodAfter": registration.MAX_MOOD,
  "registrations.feelings": MAX_FEELING_COUNT,
  "registrations.text": registration.MAX_TEXT_LENGTH,
  "registrations.situation": registration.MAX_SITUATION_LENGTH,
  "registrations.utcOffsetMinutes": registration.MAX_UTC_OFFSET_MINUTES,
  "registrations.evidenceFor": MAX_THOUGHT_RECORD_TEXT_LENGTH,
  "registrations.evidenceAgainst": MAX_THOUGHT_RECORD_TEXT_LENGTH,
  "registrations.balancedThought": MAX_THOUGHT_RECORD_TEXT_LENGTH,
  "tasks.title": task.MAX_TASK_TEXT_LENGTH,
  "tasks.instructions": task.MAX_INSTRUCTIONS_LENGTH,
  "tasks.pastSchedules": schedule.MAX_PAST_SCHEDULE_COUNT,
  "taskOccurrences.completionTimes": MAX_COMPLETION_COUNT,
  "tasks.steps": task.MAX_STEP_COUNT,
  "safetyPlanItems.text": safetyPlan.MAX_ITEM_LENGTH,
  "safetyPlanItems.phone": MAX_PHONE_NUMBER_LENGTH,
  "questionnaireResponses.title": questionnaire.MAX_TITLE_LENGTH,
  "questionnaireResponses.copyright": questionnaire.MAX_COPYRIGHT_LENGTH,
  "questionnaireResponses.answers": questionnaire.MAX_QUESTION_COUNT,
  "goals.text": MAX_GOAL_LENGTH,
  "therapistProfiles.availabilityNote": message.MAX_AVAILABILITY_NOTE_LENGTH,
  "messages.body": message.MAX_MESSAGE_LENGTH,
  "attachments.sizeBytes": attachment.MAX_ATTACHMENT_BYTES,
  "attachments.thumbnail": attachment.MAX_THUMBNAIL_LENGTH,
  "attachments.fileName": attachment.MAX_FILE_NAME_LENGTH,
  "chunks.data": Buffer.alloc(CHUNK_BYTES).toString("base64").length,
  "sessions.agenda": sessionForm.MAX_AGENDA_LENGTH,
  "sessions.videoUrl": sessionForm.MAX_VIDEO_URL_LENGTH,
  "notes.text": MAX_NOTE_LENGTH,
  "privateNotes.text": MAX_NOTE_LENGTH,
  "agendaTopics.text": MAX_TOPIC_LENGTH,
  "helpTickets.subject": helpTicket.MAX_SUBJECT_LENGTH,
  "helpTickets.message": helpTicket.MAX_TICKET_MESSAGE_LENGTH,
  "helpTickets.errorLog": helpTicket.MAX_ERROR_LOG_LENGTH,
};

const APP_VALUES = {
  "users.language": LANGUAGES,
  "registrations.type": registration.REGISTRATION_TYPES,
  "tasks.kind": TASK_KIND_NAMES,
  "tasks.repeat": schedule.REPEAT_OPTIONS,
  "safetyPlanItems.section": safetyPlan.SECTIONS,
  "questionnaireResponses.direction": DIRECTIONS,
  "attachments.mime": difference(Object.keys(attachment.EXTENSIONS_BY_MIME), [
    attachment.PDF_MIME,
  ]),
};

describe("the rules", () => {
  test.each(Object.entries(APP_MAXIMUMS))(
    "limit %s to the app's %i",
    (path, maximum) => {
      expect(getRuleMaximum(path)).toBe(maximum);
    },
  );

  test.each(Object.entries(APP_VALUES))(
    "allow the app's values of %s",
    (path, values) => {
      expect(new Set(getRuleValues(path))).toEqual(new Set(values));
    },
  );

  test("derive chunkCount from the app's chunk size", () => {
    expect(Number(getRuleText("attachments", /sizeBytes \/ (\d+)/))).toBe(
      CHUNK_BYTES,
    );
  });
});

describe("the functions", () => {
  test.each([
    ["languages", Object.keys(TEMPLATES_BY_LANGUAGE), LANGUAGES],
    [
      "name length",
      serverUser.MAX_DISPLAY_NAME_LENGTH,
      account.MAX_DISPLAY_NAME_LENGTH,
    ],
    ["invite code length", serverInvite.INVITE_CODE_LENGTH, INVITE_CODE_LENGTH],
    ["task text length", serverTask.MAX_TEXT_LENGTH, task.MAX_TASK_TEXT_LENGTH],
    ["task kinds", serverTask.TASK_KIND_NAMES, TASK_KIND_NAMES],
    [
      "task kinds with a resource",
      serverTask.RESOURCE_KIND_NAMES,
      TASK_KIND_NAMES.filter((name) => TASK_KINDS[name].hasResource),
    ],
    [
      "instructions length",
      serverTask.MAX_INSTRUCTIONS_LENGTH,
      task.MAX_INSTRUCTIONS_LENGTH,
    ],
    [
      "past schedule count",
      MAX_PAST_SCHEDULE_COUNT,
      schedule.MAX_PAST_SCHEDULE_COUNT,
    ],
    ["step count", serverTask.MAX_STEP_COUNT, task.MAX_STEP_COUNT],
    [
      "repeat options",
      serverTask.assignedTaskSchema.shape.repeat.options,
      schedule.REPEAT_OPTIONS,
    ],
    [
      "message length",
      serverMessage.MAX_MESSAGE_LENGTH,
      message.MAX_MESSAGE_LENGTH,
    ],
    [
      "phone number length",
      serverPhone.MAX_PHONE_NUMBER_LENGTH,
      MAX_PHONE_NUMBER_LENGTH,
    ],
    ["days of mood", SUMMARY_DAY_COUNT, 2 * MOOD_DAY_COUNT],
    ["summary batch size", MAX_CONNECTION_COUNT, SUMMARY_BATCH_SIZE],
    ["saveIds count", MAX_SAVE_ID_COUNT, MAX_SAVE_IDS],
  ])("have the app's %s", (_, serverValue, appValue) => {
    expect(serverValue).toBeDefined();
    expect(serverValue).toEqual(appValue);
  });

  test("issue sign-in codes of a length that the app accepts", () => {
    const values = { code: "1".repeat(CODE_LENGTH) };

    expect(account.codeFormSchema.parse(values)).toEqual(values);
  });
});

test("every mail exists in English and in Dutch", () => {
  const { en, nl } = TEMPLATES_BY_LANGUAGE;

  expect(Object.keys(nl)).toEqual(Object.keys(en));
});
