import { useTranslation } from "react-i18next";

import { SignOutButton } from "#blocks/account/SignOutButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { EnrolmentSteps } from "#blocks/secondFactor/EnrolmentSteps";
import { SecondFactorForm } from "#blocks/secondFactor/SecondFactorForm";
import { OperatorCard } from "#blocks/settings/OperatorCard";
import { AppText } from "#components/texts/AppText";
import { useProfile } from "#hooks/account/useProfile";

export function SecondFactorScreen() {
  const { t } = useTranslation("account");
  const [{ email, secondFactorId }] = useProfile();

  if (!secondFactorId) {
    return (
      <ScreenLayout
        title={t("secondFactor.enrolment.title")}
        subtitle={t("secondFactor.enrolment.subtitle")}
      >
        <EnrolmentSteps />
        <SignOutButton />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t("secondFactor.title")}
      subtitle={t("secondFactor.subtitle", { email })}
    >
      <SecondFactorForm />
      <AppText variant="bodySmall" color="secondaryText">
        {t("secondFactor.lost")}
      </AppText>
      <OperatorCard />
      <SignOutButton />
    </ScreenLayout>
  );
}
