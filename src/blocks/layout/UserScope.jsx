import { QueryClientProvider } from "@tanstack/react-query";

import { SheetScope } from "#blocks/layout/SheetScope";
import { LockGate } from "#blocks/lock/LockGate";
import { UserServicesContext } from "#hooks/app/useUserServices";

/**
 * Gives one screen its user's services and app lock. Each screen has its own
 * scope, because the stack keeps a screen mounted while it closes after a
 * sign-out.
 */
export function UserScope({ userServices, children }) {
  return (
    <UserServicesContext value={userServices}>
      <QueryClientProvider client={userServices.queryClient}>
        <LockGate>
          <SheetScope>{children}</SheetScope>
        </LockGate>
      </QueryClientProvider>
    </UserServicesContext>
  );
}
