import { fireEvent, render, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { I18nextProvider } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { ArticleBody } from "#blocks/library/ArticleBody";
import { ToastProvider } from "#components/feedback/Toast";
import { AppServicesContext } from "#hooks/app/useAppServices";
import { createI18n } from "#locales/createI18n";
import { themes } from "#styles/themes";
import { ThemeContext } from "#styles/useTheme";

import { allowErrors } from "../../support/app/reportedErrors.js";
import { createCoreAdapters } from "../../support/app/testDevice.js";

function renderBody(markdown, theme = themes.light) {
  const adapters = createCoreAdapters();
  render(
    <AppServicesContext value={{ adapters }}>
      <I18nextProvider i18n={createI18n("en")}>
        <ThemeContext value={theme}>
          <ToastProvider {...adapters}>
            <ArticleBody markdown={markdown} language="en" />
          </ToastProvider>
        </ThemeContext>
      </I18nextProvider>
    </AppServicesContext>,
  );
}

test.each(["https://example.org/help", "tel:113"])("opens %s", (url) => {
  renderBody(`Ask for [help](${url}).`);

  fireEvent.press(screen.getByRole("link", { name: "help" }));

  expect(openURL).toHaveBeenCalledWith(url);
});

test.each([
  "[help](http://example.org)",
  "[help](javascript:alert(1))",
  "[help](tidenote://settings)",
  "[help](//example.org)",
  "<help@example.org>",
])("%s is not a link", (markdown) => {
  renderBody(markdown);

  expect(screen.getByText(/help/)).toBeVisible();
  expect(screen.queryByRole("link")).toBeNull();
});

test("shows the number that a device cannot dial", async () => {
  allowErrors("system.openUrl");
  openURL.mockRejectedValueOnce(new Error("No dialler"));
  renderBody("[Call](tel:113)");

  fireEvent.press(screen.getByRole("link"));

  expect(await screen.findByText(/could not open tel:113/)).toBeVisible();
});

test.each([
  "![Sea](https://example.org/sea.png)",
  "[![Sea](https://example.org/sea.png)](https://example.org)",
])("loads no image for %s", (markdown) => {
  renderBody(markdown);

  expect(JSON.stringify(screen.toJSON())).not.toContain("sea.png");
});

test("gives a heading its role", () => {
  renderBody("## Tonight\n\nRest.");

  expect(screen.getByRole("heading")).toHaveTextContent("Tonight");
});

function getCellWidth(text) {
  let element = screen.getByText(text);
  while (!StyleSheet.flatten(element.props.style)?.width) {
    element = element.parent;
  }
  return StyleSheet.flatten(element.props.style).width;
}

describe("a table", () => {
  beforeEach(() => {
    renderBody(
      "| Word | Sentence |\n| - | - |\n| onttrekkingsverschijnselen | a longer text made up of short words |",
    );
  });

  test("scrolls horizontally", () => {
    expect(screen.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
  });

  test("widens a whole column for its longest word", () => {
    expect(getCellWidth("Word")).toBe(
      getCellWidth("onttrekkingsverschijnselen"),
    );
    expect(getCellWidth("Word")).toBeGreaterThan(getCellWidth("Sentence"));
  });
});

test("joins the source lines of a paragraph", () => {
  renderBody("Sit\ndown.");

  expect(
    screen.getByText("Sit down.", { normalizer: (text) => text }),
  ).toBeVisible();
});

test.each(Object.values(themes))("uses the colours of $name", (theme) => {
  renderBody("> Quote\n\n- [Link](tel:113)", theme);

  expect(screen.getByText("Quote")).toHaveStyle({ color: theme.colors.text });
  expect(screen.getByText("Link")).toHaveStyle({ color: theme.colors.primary });
});
