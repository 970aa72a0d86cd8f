import { QueryClientProvider } from "@tanstack/react-query";

import { UserServicesContext } from "#hooks/app/useUserServices";

/**
 * Gives one screen its user's services. Each screen has its own scope, because
 * the stack keeps a screen mounted while it closes after a sign-out.
 */
export function UserScope({ userServices, children }) {
  return (
    <UserServicesContext value={userServices}>
      <QueryClientProvider client={userServices.queryClient}>
        {children}
      </QueryClientProvider>
    </UserServicesContext>
  );
}
