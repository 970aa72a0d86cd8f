import { act, renderHook } from "@testing-library/react-native";

import { toInstant } from "#domain/common/calendar";
import { AppServicesContext } from "#hooks/app/useAppServices";
import { useCurrentMinute, useToday } from "#hooks/app/useClock";

import { createTestClock } from "../../fakes/testClock.js";

test.each([
  ["useToday", useToday, "2027-02-16"],
  ["useCurrentMinute", useCurrentMinute, toInstant("2027-02-16", "00:00")],
])("%s follows the clock past midnight", (name, useValue, expected) => {
  const clock = createTestClock();
  clock.set(toInstant("2027-02-15", "23:59"));
  const { result } = renderHook(useValue, {
    wrapper: ({ children }) => (
      <AppServicesContext value={{ adapters: { clock } }}>
        {children}
      </AppServicesContext>
    ),
  });

  act(() => clock.advance(90_000));

  expect(result.current).toBe(expected);
});
