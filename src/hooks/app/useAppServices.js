import { createContext, useContext } from "react";

export const AppServicesContext = createContext(null);

export function useAppServices() {
  return useContext(AppServicesContext);
}
