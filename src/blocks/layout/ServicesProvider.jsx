import { ClientServicesContext } from "#hooks/app/useClientServices";
import { UserServicesContext } from "#hooks/app/useUserServices";

export function ServicesProvider({ userServices, clientServices, children }) {
  return (
    <UserServicesContext value={userServices}>
      <ClientServicesContext value={clientServices}>
        {children}
      </ClientServicesContext>
    </UserServicesContext>
  );
}
