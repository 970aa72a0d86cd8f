import Papa from "papaparse";

const DEFAULT_ROW = {
  full_date: "2024-05-30",
  date: "30 May",
  weekday: "Thursday",
  time: "20:05",
  mood: "good",
  activities: "",
  note_title: "",
  note: "",
};

/** Returns a Daylio export with one row for each of `rowOverrides`. */
export function buildDaylioCsv(rowOverrides, unparseOptions) {
  const rows = rowOverrides.map((row) => ({ ...DEFAULT_ROW, ...row }));
  return Papa.unparse(rows, { newline: "\n", ...unparseOptions });
}
