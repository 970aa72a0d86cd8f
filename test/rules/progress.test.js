import { assertSucceeds } from "@firebase/rules-unit-testing";

import { buildGoal, buildQuestionnaireResponse } from "./support/documents.js";
import { client, setUpRulesEnvironment } from "./support/environment.js";
import {
  allowNull,
  BOOLEANS,
  INSTANTS,
  sampleEnum,
  sampleLists,
  sampleStrings,
  testFields,
} from "./support/fieldTests.js";
import { pushDocuments } from "./support/operations.js";

setUpRulesEnvironment();

const DATES = { valid: ["2027-02-10"], invalid: ["10-02-2027"] };

describe("a questionnaire response", () => {
  const pushResponse = (response) =>
    pushDocuments(client, "questionnaireResponses", [response]);

  testFields({
    document: buildQuestionnaireResponse(),
    write: pushResponse,
    fields: {
      scaleId: sampleStrings(1, 200),
      instrument: allowNull(sampleStrings(0, 32)),
      title: sampleStrings(1, 200),
      copyright: allowNull(sampleStrings(0, 4000)),
      direction: sampleEnum("higherIsBetter"),
      reliableChange: { valid: [null], invalid: [0, "6"] },
      maxTotalScore: { invalid: [0, "27"] },
      answers: sampleLists({}, 1, 50),
      totalScore: { valid: [0, 0.5, 27], invalid: [-1, 28, "12", null] },
      hasTotalScore: { invalid: [false] },
      hasSelfHarmAnswer: BOOLEANS,
      answeredAt: INSTANTS,
      date: DATES,
      isPrivate: BOOLEANS,
    },
  });

  test("accepts a response without a total", async () => {
    await assertSucceeds(
      pushResponse(buildQuestionnaireResponse({ totalScore: null })),
    );
  });
});

describe("a goal", () => {
  testFields({
    document: buildGoal(),
    write: (goal) => pushDocuments(client, "goals", [goal]),
    fields: {
      text: sampleStrings(1, 200),
      ratings: sampleLists(0, 0, 5000),
      reachedOn: allowNull(DATES),
      isPrivate: BOOLEANS,
      conflictOfId: allowNull(sampleStrings(0, 128)),
      createdAt: INSTANTS,
    },
  });
});
