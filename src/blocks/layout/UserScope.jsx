import { QueryClientProvider } from "@tanstack/react-query";

import { ServicesProvider } from "#blocks/layout/ServicesProvider";
import { SheetScope } from "#blocks/layout/SheetScope";
import { LockGate } from "#blocks/lock/LockGate";

/**
 * Gives one screen its user's services and app lock. Each screen has its own
 * scope, because the stack keeps a screen mounted while it closes after a
 * sign-out.
 */
export function UserScope({ userServices, clientServices, children }) {
  return (
    <ServicesProvider
      userServices={userServices}
      clientServices={clientServices}
    >
      <QueryClientProvider client={userServices.queryClient}>
        <LockGate>
          <SheetScope>{children}</SheetScope>
        </LockGate>
      </QueryClientProvider>
    </ServicesProvider>
  );
}
