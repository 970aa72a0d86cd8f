import { render } from "@testing-library/react-native";
import { createInstance } from "i18next";
import { I18nextProvider } from "react-i18next";

import common from "../../src/locales/en/common.json";

/** Renders a design-system `element` with the English `common` strings. */
export function renderComponent(element) {
  const i18n = createInstance();
  i18n.init({
    lng: "en",
    resources: { en: { common } },
    showSupportNotice: false,
  });

  return render(element, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    ),
  });
}
