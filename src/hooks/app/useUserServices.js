import { createContext, useContext } from "react";

export const UserServicesContext = createContext(null);

/** Returns the signed-in user's services, or null on a signed-out screen. */
export function useUserServices() {
  return useContext(UserServicesContext);
}
