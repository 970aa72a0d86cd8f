import { range } from "es-toolkit";

import { publishDocuments } from "../../admin/publishing.js";
import { readWeeklyCheckIn } from "../../admin/questionnaires/readQuestionnaire.js";
import {
  addDays,
  toDeviceDate,
  toInstant,
} from "../../src/domain/common/calendar.js";
import { findInstrument } from "../../src/domain/questionnaires/instruments.js";
import { localizeQuestionnaire } from "../../src/domain/questionnaires/questionnaire.js";
import { createResponse } from "../../src/domain/questionnaires/response.js";
import { LOGINS } from "./logins.js";
import { seedSyncedRecords } from "./syncedRecords.js";

const SAMPLE_OPTION_TEXTS = ["Never", "Now and then", "Often", "All the time"];
const SAMPLE_QUESTION_TEXTS = [
  "Getting up felt like climbing a hill",
  "I left messages unanswered",
  "The days ran into each other",
  "Small choices took a long time",
  "I cancelled something that I had planned",
  "The housework piled up",
  "Music or films left me cold",
  "I dreaded the next morning",
  "I thought about harming myself",
];

/** Invented wording with PHQ-9's scoring, to show bands and the self-harm step. */
function buildSampleQuestionnaire() {
  const { name, direction, reliableChange, bands } = findInstrument("PHQ-9");
  return {
    id: "sample-scale",
    version: "1",
    scaleId: "sample-scale",
    instrument: name,
    direction,
    reliableChange,
    minTotalScore: 0,
    maxTotalScore: bands.at(-1).maxScore,
    languages: ["en"],
    title: { en: "Sample mood scale" },
    copyright: { en: "Invented questions, for development only." },
    questions: SAMPLE_QUESTION_TEXTS.map((text, index) => ({
      id: `q${index + 1}`,
      leadIns: [{ en: "How often did this happen in the past week?" }],
      text: { en: text },
      isScored: true,
      isSelfHarm: text === SAMPLE_QUESTION_TEXTS.at(-1),
      options: SAMPLE_OPTION_TEXTS.map((en, weight) => ({
        text: { en },
        weight,
      })),
    })),
  };
}

// A response is a string of option indexes. Responses and ratings are weekly.
const PROGRESS_BY_USER_ID = {
  [LOGINS.client.id]: {
    sample: [
      "332222221",
      "322222221",
      "322222210",
      "222212120",
      "222222120",
      "212112120",
      "211111110",
    ],
    checkIn: ["11102", "21112", "22122", "22322"],
    goals: [
      { text: "Go to choir every week again", ratings: [2, 3, 3, 5, 6, 7] },
      { text: "Say what I think in team meetings", ratings: [1, 1, 3, 2, 4] },
      { text: "Call Mum without dreading it", ratings: [3], isPrivate: true },
      { text: "Be out of bed by nine", ratings: [3, 6, 9], isReached: true },
    ],
  },
  [LOGINS.soloClient.id]: {
    isPrivate: true,
    checkIn: ["11102", "21112", "21012", "22122", "32322"],
    goals: [{ text: "Cook three evenings a week", ratings: [2, 4, 5] }],
  },
  [LOGINS.dischargedClient.id]: {
    sample: ["222222220", "222112120", "111111100", "101010100"],
    goals: [{ text: "Back at work", ratings: [1, 4, 8, 10], isReached: true }],
  },
  amira: { sample: ["111111110", "121112110", "222222221"] },
};

const getWeeklyDate = (index, count) =>
  addDays(toDeviceDate(new Date()), 7 * (index + 1 - count) - 6);

function buildResponses(questionnaire, answerStrings = [], isPrivate = false) {
  return answerStrings.map((answerString, index) =>
    createResponse(localizeQuestionnaire(questionnaire, []), {
      id: `${questionnaire.id}-${index}`,
      optionIndexes: [...answerString].map(Number),
      isPrivate,
      now: toInstant(getWeeklyDate(index, answerStrings.length), "19:30"),
    }),
  );
}

function buildGoal({ text, ratings, isReached, isPrivate = false }, index) {
  const dates = range(ratings.length).map((week) =>
    getWeeklyDate(week, ratings.length),
  );
  return {
    id: `goal-${index}`,
    text,
    ratings: ratings.map((rating, week) => ({ id: dates[week], rating })),
    reachedOn: isReached ? dates.at(-1) : null,
    conflictOfId: null,
    isPrivate,
    createdAt: toInstant(dates[0], "19:00"),
  };
}

export async function seedProgress({ firestore }) {
  const sample = buildSampleQuestionnaire();
  const checkIn = readWeeklyCheckIn();
  await publishDocuments(firestore.collection("questionnaires"), [
    sample,
    checkIn,
  ]);

  for (const [userId, progress] of Object.entries(PROGRESS_BY_USER_ID)) {
    const recordsByName = {
      questionnaireResponses: [
        ...buildResponses(sample, progress.sample),
        ...buildResponses(checkIn, progress.checkIn, progress.isPrivate),
      ],
      goals: (progress.goals ?? []).map(buildGoal),
    };
    for (const [name, records] of Object.entries(recordsByName)) {
      await seedSyncedRecords(firestore, { userId, name, records });
    }
  }
}
