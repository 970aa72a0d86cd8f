import { createContext, useContext } from "react";

import { themes } from "#styles/themes";

/** Its value is one of `themes`. */
export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}
