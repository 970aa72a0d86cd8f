import { fireEvent, render, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { I18nextProvider } from "react-i18next";
import { Text } from "react-native";
import { Circle, Path } from "react-native-svg";

import { MoodLineChart } from "#components/charts/MoodLineChart";
import { Sparkline } from "#components/charts/Sparkline";
import { addDays } from "#domain/common/calendar";
import { buildMoodSeries } from "#domain/insights/moodSeries";
import { createI18n } from "#locales/createI18n";
import { themes } from "#styles/themes";

const END_DATE = "2027-02-14";

function renderChart(values, onSelect) {
  const recordedDays = values
    .map((meanMood, index) => ({
      date: addDays(END_DATE, index + 1 - values.length),
      meanMood,
    }))
    .filter(({ meanMood }) => meanMood);
  const period = { endDate: END_DATE, dayCount: values.length };
  const series = buildMoodSeries(recordedDays, period, { isWeekly: false });
  render(
    <MoodLineChart
      series={series}
      markerIndexes={[]}
      selectedPoint={series.points[0]}
      onSelect={onSelect}
      axisLabels={[]}
      label="Chart"
    />,
  );
  fireEvent(screen.getByLabelText("Chart"), "layout", {
    nativeEvent: { layout: { width: 320 } },
  });
}

const getPathData = (testId) => screen.queryByTestId(testId)?.props.d ?? "";
const countCommands = (testId, command) =>
  getPathData(testId).split(command).length - 1;

function countVisibleSegments() {
  return screen
    .UNSAFE_queryAllByType(Path)
    .filter(({ props }) => props.stroke === themes.light.colors.accent)
    .flatMap(({ props }) => props.d.split(/(?=M)/))
    .map((subpath) => new Set(subpath.match(/(?<=[ML])[\d.]+/g)).size)
    .reduce((sum, pointCount) => sum + Math.max(0, pointCount - 1), 0);
}

test("the chart draws every point, and a line only between adjacent days", () => {
  const valuesArbitrary = fc
    .array(fc.option(fc.integer({ min: 1, max: 10 }), { freq: 2 }), {
      minLength: 7,
      maxLength: 7,
    })
    .filter((values) => values.some(Boolean));

  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      renderChart(values);

      const segmentCount = values.filter(
        (value, index) => value && values[index + 1],
      ).length;
      expect(countCommands("days", "M")).toBe(values.filter(Boolean).length);
      expect(countCommands("trend", "C")).toBe(segmentCount);
      expect(countVisibleSegments()).toBe(segmentCount);
    }),
    { seed: 1, numRuns: 60, examples: [[[3, null, 7]]] },
  );
});

test("the mood axis is the same for any values", () => {
  function getFirstPoint(values) {
    renderChart(values);
    return getPathData("days").split("h")[0];
  }

  expect(getFirstPoint([1.5, 1.6])).toBe(getFirstPoint([1.5, 10]));
});

test("a tap on a gap selects the nearest point", () => {
  const handleSelect = jest.fn();
  renderChart([3, null, null, null, null, 7, null], handleSelect);

  fireEvent(screen.getByLabelText("Chart"), "responderRelease", {
    nativeEvent: { locationX: 315 },
  });

  expect(handleSelect).toHaveBeenCalledWith(
    expect.objectContaining({ dayIndex: 5 }),
  );
});

describe("Sparkline", () => {
  beforeEach(() => {
    render(
      <I18nextProvider i18n={createI18n("en")}>
        <Sparkline values={[3, null, 7.5, 6]} />
      </I18nextProvider>,
    );
  });

  test("draws an isolated day as a dot, and leaves the gap open", () => {
    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
    expect(countVisibleSegments()).toBe(1);
  });

  test("has a text summary", () => {
    expect(screen.getByRole("img")).toHaveAccessibleName(
      "Mood over 4 days: from 3 to 7.5, most recently 6",
    );
  });
});

test("the number of texts in the chart does not grow with its days", () => {
  const [weekCount, quarterCount] = [7, 90].map((dayCount) => {
    renderChart(Array(dayCount).fill(5));
    return screen.UNSAFE_getAllByType(Text).length;
  });

  expect(quarterCount).toBe(weekCount);
});
