export const SELF_HARM_CODE = "44260-8";
/** The question on difficulty, which is never scored. */
export const DIFFICULTY_CODE = "69722-7";

/** By the names in INSTRUMENTS. `itemCodes` are the scored questions, in order. */
export const CODES_BY_INSTRUMENT = {
  "PHQ-9": {
    panelCode: "44249-1",
    totalCode: "44261-6",
    itemCodes: [
      "44250-9",
      "44255-8",
      "44259-0",
      "44254-1",
      "44251-7",
      "44258-2",
      "44252-5",
      "44253-3",
      SELF_HARM_CODE,
    ],
  },
  "GAD-7": {
    panelCode: "69737-5",
    totalCode: "70274-6",
    itemCodes: [
      "69725-0",
      "68509-9",
      "69733-4",
      "69734-2",
      "69735-9",
      "69689-8",
      "69736-7",
    ],
  },
};

export const TOTAL_CODES = Object.values(CODES_BY_INSTRUMENT).map(
  ({ totalCode }) => totalCode,
);
