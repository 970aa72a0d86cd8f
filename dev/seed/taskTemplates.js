// A template has task values, with dates as a `dayOffset` from today. An entry
// of `days` without `attempts` or `doneStepCount` is a plain tick.
import { CONNECTED_CLIENTS, LOGINS } from "./logins.js";

const assignedBy = LOGINS.therapist.id;

const tickDays = (...dayOffsets) =>
  dayOffsets.map((dayOffset) => ({ dayOffset }));
const rateDay = (dayOffset, expectedRating, actualRating, fields) => ({
  dayOffset,
  attempts: [{ expectedRating, actualRating, ...fields }],
});
const skipDay = (dayOffset, outcome) => ({
  dayOffset,
  attempts: [{ status: "skipped", outcome }],
});

const MORNING_ROUTINE = {
  title: "Morning routine",
  dayOffset: -6,
  dueTime: "08:00",
  repeat: "daily",
  steps: ["Open the curtains", "Drink a glass of water", "Eat something small"],
  days: [...tickDays(-6, -5, -3, -2, -1), { dayOffset: 0, doneStepCount: 2 }],
};
const WORRY_TIME = {
  assignedBy,
  title: "Fifteen minutes of worry time",
  instructions:
    "When a worry comes up during the day, save it for this moment.",
  dayOffset: -4,
  dueTime: "18:30",
  repeat: "daily",
  steps: ["Set a timer", "Write down each worry", "Circle one you can act on"],
  removedSteps: ["Read the list aloud"],
  days: [...tickDays(-4, -3, -1), { dayOffset: 0, doneStepCount: 1 }],
};
const QUESTIONNAIRE = {
  assignedBy,
  kind: "questionnaire",
  title: "Weekly mood scale",
  resourceId: "sample-scale",
  dayOffset: 1,
  repeat: "weekly",
};
const WALK = {
  assignedBy,
  kind: "activity",
  title: "A walk after lunch",
  instructions: "You don't have to feel like it first. Ten minutes is enough.",
  dayOffset: -12,
  dueTime: "13:00",
  repeat: "daily",
  days: [
    rateDay(-12, 1, 4),
    rateDay(-11, 2, 3),
    rateDay(-9, 1, 5),
    rateDay(-8, 2, 6),
    rateDay(-7, 3, 4),
    rateDay(-6, 2, 5),
    rateDay(-4, 3, 7),
    rateDay(-3, 3, 6),
    skipDay(-2, "A meeting ran over, and then it was dark"),
    rateDay(-1, 4, 7),
  ],
};
const LADDER = {
  assignedBy,
  kind: "fearLadder",
  title: "Taking the tram again",
  dayOffset: -6,
  repeat: "daily",
  steps: [
    "Wait at the stop for five minutes",
    "Ride one stop with Noor",
    "Ride three stops alone",
    "Ride to work at rush hour",
  ],
  days: [
    rateDay(-6, 7, 6, { rungIndex: 0 }),
    rateDay(-5, 6, 3, { rungIndex: 0 }),
    rateDay(-3, 9, 6, { rungIndex: 1 }),
    rateDay(-1, 7, 4, { rungIndex: 1 }),
  ],
};
const EXPERIMENT = {
  kind: "experiment",
  title: "Ask a question in the team meeting",
  dayOffset: 2,
  days: [
    rateDay(-1, 8, null, {
      status: "planned",
      prediction: "They will think I should have known already",
    }),
  ],
};
const CALL_A_FRIEND = {
  assignedBy,
  title: "Ring a friend",
  dayOffset: -5,
  repeat: "weekly",
  steps: ["Choose who to ring", "Ask when it suits them", "Make the call"],
  days: tickDays(-5),
};
const THOUGHT_RECORD = {
  assignedBy,
  kind: "thoughtRecord",
  title: "Fill in a thought record after the team meeting",
};
const PRESCRIPTION = { title: "Pick up my prescription", dayOffset: -1 };
const SWIM = { title: "Swim with Noor", dayOffset: 3, dueTime: "10:30" };
const POST = {
  title: "Open the pile of post",
  steps: ["Put it all on the table", "Open three letters", "Answer one"],
  doneStepCount: 1,
};

const [client, amira, jonas, , max] = CONNECTED_CLIENTS;

export const TEMPLATES_BY_USER_ID = {
  [client.id]: [
    MORNING_ROUTINE,
    WORRY_TIME,
    CALL_A_FRIEND,
    THOUGHT_RECORD,
    PRESCRIPTION,
    SWIM,
    POST,
    WALK,
    LADDER,
    EXPERIMENT,
    QUESTIONNAIRE,
  ],
  [LOGINS.soloClient.id]: [
    MORNING_ROUTINE,
    SWIM,
    POST,
    { ...WALK, assignedBy: null },
  ],
  [amira.id]: [{ ...WORRY_TIME, days: tickDays(-4, -3) }, POST],
  [jonas.id]: [CALL_A_FRIEND, THOUGHT_RECORD],
  [max.id]: [CALL_A_FRIEND],
};
