import { createContext } from "react";

/**
 * Whether modals and toasts may show. It is `false` under the app lock and in an
 * unfocused screen, because a native modal draws above every screen.
 */
export const OverlayVisibilityContext = createContext(true);
