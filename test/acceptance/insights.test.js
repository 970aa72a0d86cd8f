import { fireEvent } from "@testing-library/react-native";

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
  const chart = app.getByLabelText(/^Chart of/);
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
  expect(chart).toHaveTextContent(/5\.0/);
});
