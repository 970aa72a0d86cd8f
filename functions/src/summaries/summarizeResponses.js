import { uniqBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";

const MAX_RESPONSE_COUNT = 30;
const MAX_SCALE_COUNT = 5;
const SCORE_FIELDS = ["date", "totalScore", "direction", "reliableChange"];

/**
 * `scores` holds the latest total of each scale, with its first. `markedAnswer`
 * is the `{ date, revision }` of the newest response that has one, or null.
 */
export async function summarizeResponses({ query, readRecords, isNew }) {
  const responses = await readRecords(
    query.orderBy("answeredAt", "desc").limit(MAX_RESPONSE_COUNT),
    [...SCORE_FIELDS, "scaleId", "hasTotalScore", "hasSelfHarmAnswer"],
  );

  async function readScore(response) {
    const [baseline = response] = await readRecords(
      query
        .where("scaleId", "==", response.scaleId)
        .where("hasTotalScore", "==", true)
        .orderBy("answeredAt")
        .limit(1),
      ["totalScore"],
    );
    return {
      ...pick(response, SCORE_FIELDS),
      baselineScore: baseline.totalScore,
    };
  }

  const latestResponses = uniqBy(
    responses.filter(({ hasTotalScore }) => hasTotalScore),
    ({ scaleId }) => scaleId,
  ).slice(0, MAX_SCALE_COUNT);
  const markedResponse = responses.find(
    ({ hasSelfHarmAnswer }) => hasSelfHarmAnswer,
  );
  return {
    newCount: responses.filter(isNew).length,
    scores: await Promise.all(latestResponses.map(readScore)),
    markedAnswer: markedResponse
      ? pick(markedResponse, ["date", "revision"])
      : null,
  };
}
