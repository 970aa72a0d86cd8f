import { act, within } from "@testing-library/react-native";
import { Animated } from "react-native";

import { RelaxationPrompt } from "#blocks/relaxation/RelaxationPrompt";
import { ROUTES } from "#constants/routes";

import { setAppState } from "../../support/app/appState.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { addTeardown } from "../../support/common/teardowns.js";

// Stretches each timer, so that `advance` fires it and real time cannot.
const TIME_SCALE = 600;

function advanceSeconds(app, secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    act(() => app.adapters.clock.advance(1000 * TIME_SCALE));
  }
}

async function startBreathing() {
  const app = await renderScreen(ROUTES.BREATHING);
  const { clock } = app.adapters;
  const { startTimer } = clock;
  clock.startTimer = (callback, delayMs) =>
    startTimer(callback, delayMs * TIME_SCALE);
  await app.press("Start");
  return app;
}

test.each([
  [ROUTES.HOME, "Breathing", "Breathe with the tide"],
  [ROUTES.LIBRARY, "Grounding", "Five things you see"],
])("%s opens %s offline", async (routeName, label, expectedText) => {
  const app = await renderScreen(routeName);

  await app.press(label);

  expect(await app.findByText(expectedText)).toBeVisible();
});

describe("paced breathing", () => {
  test("alternates 4 seconds in and 6 out for two minutes", async () => {
    const app = await startBreathing();

    advanceSeconds(app, 4);
    expect(app.getByText("Breathe out")).toBeVisible();
    advanceSeconds(app, 6);
    expect(app.getByText("Breathe in")).toBeVisible();
    advanceSeconds(app, 110);

    expect(app.getByText("That was two minutes")).toBeVisible();
    expect(app.adapters.haptics.playLightImpact).toHaveBeenCalledTimes(24);
  });

  test("pauses in the background, and resumes with an inhalation", async () => {
    const app = await startBreathing();
    advanceSeconds(app, 5);

    act(() => setAppState("background"));
    act(() => setAppState("active"));

    expect(await app.findByText("Paused")).toBeVisible();
    expect(app.adapters.wakeLock.release).toHaveBeenCalledTimes(1);
    await app.press("Continue");
    expect(app.getByText("Breathe in")).toBeVisible();
  });

  test("counts without an animation when motion is reduced", async () => {
    const app = await startBreathing();
    const timingSpy = jest.spyOn(Animated, "timing");
    addTeardown(() => timingSpy.mockRestore());

    advanceSeconds(app, 5);

    expect(
      within(app.UNSAFE_getByType(RelaxationPrompt)).getByText("5", {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
    expect(timingSpy).not.toHaveBeenCalled();
  });
});

test("grounding goes through five senses, and then closes", async () => {
  const app = await renderScreen(ROUTES.GROUNDING);

  for (const itemCount of [5, 4, 3, 2, 1]) {
    expect(
      await app.findAllByRole("checkbox", { checked: false }),
    ).toHaveLength(itemCount);
    await app.press("Noticed number 1", "checkbox");
    await app.press("Next");
  }
  await app.press("Done");

  expect(await app.findByText("How do you feel?")).toBeVisible();
});
