import { useTranslation } from "react-i18next";

import { AuthenticatorKey } from "#blocks/secondFactor/AuthenticatorKey";
import { SecondFactorForm } from "#blocks/secondFactor/SecondFactorForm";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";
import { useEnrolment } from "#hooks/secondFactor/useEnrolment";

function StepCard({ title, children }) {
  return (
    <Card>
      <Stack>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {children}
      </Stack>
    </Card>
  );
}

export function EnrolmentSteps() {
  const { t } = useTranslation("account");
  const { data: enrolment, status, error, retry } = useEnrolment();
  const errorMessage = useErrorMessage(error);

  if (status !== "ready") {
    return (
      <LoadState status={status} errorMessage={errorMessage} onRetry={retry} />
    );
  }
  return (
    <>
      <StepCard title={t("secondFactor.enrolment.addStep")}>
        <AuthenticatorKey
          secret={enrolment.secret}
          otpauthUrl={enrolment.otpauthUrl}
        />
      </StepCard>
      <StepCard title={t("secondFactor.enrolment.codeStep")}>
        <SecondFactorForm enrolmentToken={enrolment.enrolmentToken} />
      </StepCard>
    </>
  );
}
