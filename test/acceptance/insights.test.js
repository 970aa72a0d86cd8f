import { getDateDaysAgo, launchInsights } from "../support/insights.js";
import { buildMoods } from "../support/moods.js";

test("check 4: today's point shows 5.0 for moods of 4 and 6", async () => {
  const app = await launchInsights([
    ...buildMoods(getDateDaysAgo(0), [4, 6]),
    ...buildMoods(getDateDaysAgo(2), [8]),
  ]);

  expect(
    await app.findByLabelText(
      /^Selected point.*average mood 5\.0, 2 registrations$/,
    ),
  ).toBeVisible();
  expect(app.getByLabelText(/^Chart of/)).toHaveTextContent(/5\.0/);
});
