import { createContext, useContext } from "react";

export const UserServicesContext = createContext(null);

/**
 * Returns the services of both roles, or null on a signed-out screen.
 *
 * @returns {import("#services/app/serviceTypes").UserServices|null}
 */
export function useUserServices() {
  return useContext(UserServicesContext);
}
