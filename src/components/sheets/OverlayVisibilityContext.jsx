import { createContext } from "react";

/**
 * Whether modals and toasts may show. The app lock provides `false`, because a
 * native modal would otherwise draw above the lock screen.
 */
export const OverlayVisibilityContext = createContext(true);
