import { render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import { SessionSummaryCard } from "#blocks/insights/SessionSummaryCard";
import { AppServicesContext } from "#hooks/app/useAppServices";
import {
  FormattersContext,
  useCreateFormatters,
} from "#hooks/locale/useFormatters";
import { createI18n } from "#locales/createI18n";

import { createTestClock } from "../../fakes/testClock.js";
import { buildMoods } from "../../support/insights/moods.js";
import {
  buildSeries,
  buildSteps,
  buildTask,
} from "../../support/tasks/tasks.js";

function FormattersProvider({ children }) {
  return (
    <FormattersContext value={useCreateFormatters()}>
      {children}
    </FormattersContext>
  );
}

function renderCard(props) {
  const clock = createTestClock();
  clock.set("2027-02-15T10:00:00Z");
  render(
    <AppServicesContext value={{ adapters: { clock } }}>
      <I18nextProvider i18n={createI18n("en")}>
        <FormattersProvider>
          <SessionSummaryCard
            registrations={[]}
            taskSeries={[]}
            since="2027-02-08T10:00:00.000Z"
            therapistId="therapist"
            {...props}
          />
        </FormattersProvider>
      </I18nextProvider>
    </AppServicesContext>,
  );
}

test("shows the figures of the shared entries since the session", () => {
  renderCard({
    registrations: [
      ...buildMoods("2027-02-05", [4, 4, 4, 4, 4]),
      ...buildMoods("2027-02-09", [2, 3]),
      ...buildMoods("2027-02-10", [1], { isPrivate: true }),
      ...buildMoods("2027-02-12", [8, 8, 9], { feelings: ["calm"] }),
    ],
  });

  expect(screen.root).toHaveTextContent(/6\.0Average mood5 registrations/);
  expect(screen.getByText("2.0 higher than the period before")).toBeVisible();
  expect(screen.root).toHaveTextContent(/2\.5Lowest dayTue 9 Feb/);
  expect(screen.root).toHaveTextContent(/8\.3Highest dayFri 12 Feb/);
  expect(screen.getByText("Calm 3×")).toBeVisible();
});

test("shows the progress on assigned to-dos only", () => {
  const assignedBy = "therapist";
  renderCard({
    taskSeries: [
      buildTask({
        assignedBy,
        status: "done",
        completedAt: "2027-02-10T08:00:00.000Z",
      }),
      buildTask({ assignedBy, steps: buildSteps(["a", "b", "c"], ["a"]) }),
      buildTask({ title: "My own task" }),
    ].map((task) => buildSeries(task)),
  });

  expect(screen.getByText("Done")).toBeVisible();
  expect(screen.getByText("1 of 3 steps")).toBeVisible();
  expect(screen.queryByText("My own task")).toBeNull();
});

test("says so when there is no session and nothing to summarise", () => {
  renderCard({ since: null });

  expect(screen.getByText("Before the first session")).toBeVisible();
  expect(screen.getByText("No shared entries in this period.")).toBeVisible();
});
