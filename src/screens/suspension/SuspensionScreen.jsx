import { useTranslation } from "react-i18next";

import { SignOutButton } from "#blocks/account/SignOutButton";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { OperatorCard } from "#blocks/settings/OperatorCard";
import { EmptyState } from "#components/states/EmptyState";

export function SuspensionScreen() {
  const { t } = useTranslation("account");

  return (
    <ScreenLayout>
      <EmptyState
        illustration="error"
        title={t("suspension.title")}
        message={t("suspension.message")}
      />
      <OperatorCard />
      <SignOutButton />
    </ScreenLayout>
  );
}
