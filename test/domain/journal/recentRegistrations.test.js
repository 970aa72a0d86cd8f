import { range } from "es-toolkit";

import { addDays } from "#domain/common/calendar";
import { selectFromUtcDate } from "#domain/journal/recentRegistrations";

const getPastDate = (dayCount) => addDays("2027-02-10", -dayCount);

test("selects from every date, inside the cached window and before it", () => {
  const registrations = range(400).map((dayCount) => ({
    occurredAt: `${getPastDate(dayCount)}T00:00:00.000Z`,
  }));

  const counts = range(400).map(
    (dayCount) =>
      selectFromUtcDate(registrations, getPastDate(dayCount)).length,
  );

  expect(counts).toEqual(range(1, 401));
});

test("selects nothing from an empty journal", () => {
  expect(selectFromUtcDate([], getPastDate(0))).toEqual([]);
});
