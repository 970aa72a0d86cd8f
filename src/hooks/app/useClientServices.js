import { createContext, useContext } from "react";

export const ClientServicesContext = createContext(null);

/** @returns {import("#services/app/serviceTypes").ClientServices} */
export function useClientServices() {
  const clientServices = useContext(ClientServicesContext);
  if (!clientServices) {
    throw new Error('useClientServices needs a user with role "client"');
  }
  return clientServices;
}
