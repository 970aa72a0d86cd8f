import { QueryClientProvider } from "@tanstack/react-query";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { PhoneCallButton } from "#blocks/crisis/PhoneCallButton";
import { ServicesProvider } from "#blocks/layout/ServicesProvider";
import { PrivacyCover } from "#components/containers/PrivacyCover";
import { Stack } from "#components/containers/Stack";
import { useAccountState } from "#hooks/account/useAccount";
import { useReportError } from "#hooks/app/useReportError";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useIsLocked } from "#hooks/lock/useIsLocked";

function InstitutionCallButton() {
  const { t } = useTranslation("crisis");
  const { data: connection } = useActiveConnection();
  const crisisLine = connection?.institutionCrisisLine;

  if (!crisisLine) {
    return null;
  }
  return (
    <Stack>
      <PhoneCallButton
        title={t("call", { name: connection.institutionName })}
        description={t("institutionDescription", { hours: crisisLine.hours })}
        phoneNumber={crisisLine.phone}
        countryCode={crisisLine.country}
        variant="secondary"
      />
      <PrivacyCover />
    </Stack>
  );
}

/**
 * The crisis line of a client's institution. Its number alone would identify
 * the institution, so a locked app shows none of it. The error boundary keeps
 * the other call buttons on screen.
 */
export function InstitutionCrisisLine() {
  const reportError = useReportError();
  const { userServices, clientServices } = useAccountState();
  const isLocked = useIsLocked();

  if (userServices?.role !== "client" || isLocked) {
    return null;
  }
  return (
    <ErrorBoundary
      fallback={null}
      onError={(error) => reportError("app.renderBlock", error)}
    >
      <ServicesProvider
        userServices={userServices}
        clientServices={clientServices}
      >
        <QueryClientProvider client={userServices.queryClient}>
          <InstitutionCallButton />
        </QueryClientProvider>
      </ServicesProvider>
    </ErrorBoundary>
  );
}
