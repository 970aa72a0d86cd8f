import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ReminderSettings } from "#blocks/reminders/ReminderSettings";
import { AccountSettings } from "#blocks/settings/AccountSettings";
import { AppearanceSettings } from "#blocks/settings/AppearanceSettings";
import {
  ClientDataSettings,
  TherapistDataSettings,
} from "#blocks/settings/DataSettings";
import { MailSettings } from "#blocks/settings/MailSettings";
import { PrivacySettings } from "#blocks/settings/PrivacySettings";
import { ProfileSettings } from "#blocks/settings/ProfileSettings";
import { SupportSettings } from "#blocks/settings/SupportSettings";
import { TherapistSettings } from "#blocks/settings/TherapistSettings";
import { useCurrentUser } from "#hooks/app/useCurrentUser";

export function SettingsScreen() {
  const { t } = useTranslation("layout");
  const isClient = useCurrentUser().role === "client";

  return (
    <ScreenLayout title={t("settings")}>
      <ProfileSettings />
      {isClient && <TherapistSettings />}
      <ReminderSettings />
      <MailSettings />
      <PrivacySettings />
      <AppearanceSettings />
      {isClient ? <ClientDataSettings /> : <TherapistDataSettings />}
      <SupportSettings />
      <AccountSettings />
    </ScreenLayout>
  );
}
