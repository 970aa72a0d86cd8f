/** Daylio's five levels, best first. */
export const DEFAULT_MOODS = [
  { label: "rad", mood: 10 },
  { label: "good", mood: 8 },
  { label: "meh", mood: 6 },
  { label: "bad", mood: 4 },
  { label: "awful", mood: 2 },
];
