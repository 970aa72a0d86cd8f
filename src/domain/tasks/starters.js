/** The templates of common tasks. Their texts are in `tasks:starters.<name>`. */
export const STARTERS = {
  morning: { repeat: "daily", dueTime: "08:00" },
  walk: { kind: "activity", repeat: "daily", dueTime: "13:00" },
  windDown: { repeat: "daily", dueTime: "21:30" },
  contact: { kind: "activity", repeat: "weekly" },
  worryTime: { repeat: "daily", dueTime: "18:30" },
  fearLadder: { kind: "fearLadder", repeat: "daily" },
  experiment: { kind: "experiment" },
  thoughtRecord: { kind: "thoughtRecord" },
  safetyPlan: { kind: "safetyPlan" },
};

export const CLIENT_STARTER_NAMES = ["morning", "walk", "windDown"];

export const THERAPIST_STARTER_NAMES = [
  "walk",
  "contact",
  "fearLadder",
  "experiment",
  "thoughtRecord",
  "worryTime",
  "windDown",
  "safetyPlan",
];
