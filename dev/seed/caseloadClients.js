// The therapist's clients who have no login. The columns are the address, the
// name, the mood means over 30 days, the days since the last entry, the number of
// new entries, and the day offset and hour of the next session.
const ROWS = [
  ["s.jansen", "Sam", [7.5, 7, 5, 4], 0, 4, [0, 13]],
  ["sam.okafor", "Sam", [5, 5.5, 6.5], 1, 0, [3, 11]],
  ["fatima", "Fatima El Amrani", [5, 5, 5], 0, 2, [0, 15]],
  ["daan", "Daan Mulder", [4, 4, 3.5], 19, 0, null],
  ["priya", "Priya Raman", [6, 6.5, 7], 9, 0, [4, 9]],
  ["lotte", "Lotte de Boer", [4.5, 5.5, 6], 0, 3, [0, 16]],
  ["tomasz", "Tomasz Nowak", [3.5, 4, 4.5], 2, 0, [1, 9]],
  ["eva", "Eva Smit", [7, 7.5, 8], 3, 0, null],
  ["yusuf", "Yusuf Demir", [5, 6, 6], 1, 1, [1, 13]],
  ["grace", "Grace Mensah", [6, 6, 6.5], 0, 0, [2, 9]],
  ["bram", "Bram Hendriks", [4, 5, 6.5], 2, 0, [2, 16]],
  ["ines", "Inês Carvalho", [6, 6.5, 6.5], 0, 0, [3, 14]],
  ["wim", "Wim Kuipers", [5, 5, 5.5], 4, 0, [4, 11]],
  ["chloe", "Chloé Martin", [6.5, 7, 7], 1, 0, [5, 10]],
  ["ravi", "Ravi Kalloe", [4.5, 5, 5.5], 0, 0, [5, 15]],
  ["hanna", "Hanna Kovalenko", [4, 4.5, 5.5], 1, 0, [6, 9]],
  ["jesse", "Jesse van Dijk", [6, 6, 7], 2, 0, [6, 13]],
  ["marit", "Marit Postma", [7, 7, 7.5], 0, 0, [8, 10]],
  ["omar", "Omar Saleh", [5.5, 6, 6], 5, 0, [10, 14]],
  ["tess", "Tess Willems", [6, 7, 7.5], 1, 0, [12, 11]],
];

export const CASELOAD_CLIENTS = ROWS.map(
  ([localPart, displayName, moods, inactiveDayCount, newCount, session]) => ({
    id: localPart.replace(".", "-"),
    role: "client",
    displayName,
    email: `${localPart}@example.org`,
    moodTrend: { moods, dayCount: 30, inactiveDayCount },
    newCount,
    session: session && { dayOffset: session[0], hour: session[1] },
  }),
);
