import { createContext } from "react";

/** An element that every sheet draws at the top right of its backdrop. */
export const SheetAccessoryContext = createContext(null);
