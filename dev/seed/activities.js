const CHOIR_ID = "6f1d2c84-3b7a-4e59-a1c0-8d4e7b92f315";
const GAMING_ID = "c92a5e07-14d8-4b63-9f2e-70a3d6c1b848";

export const OWN_ACTIVITIES = [
  { id: CHOIR_ID, name: "Choir", isHidden: false },
  { id: GAMING_ID, name: "Gaming", isHidden: true },
];

/** Each activity's chance on a day, and what it adds to that day's mood. */
export const ACTIVITY_PROFILES = [
  { key: "exercise", probability: 0.35, moodOffset: 1.8 },
  { key: "sleptBadly", probability: 0.3, moodOffset: -1.8 },
  { key: "work", probability: 0.5, moodOffset: 0 },
  { key: "friends", probability: 0.25, moodOffset: 0 },
  { key: "outdoors", probability: 0.2, moodOffset: 0 },
  { key: "alcohol", probability: 0.1, moodOffset: 0 },
  { key: CHOIR_ID, probability: 0.25, moodOffset: 0 },
];
