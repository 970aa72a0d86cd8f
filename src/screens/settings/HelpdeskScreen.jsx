import { useState } from "react";
import { useTranslation } from "react-i18next";

import { HelpTicketForm } from "#blocks/helpdesk/HelpTicketForm";
import { HelpTicketList } from "#blocks/helpdesk/HelpTicketList";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Notice } from "#components/feedback/Notice";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { SectionHeader } from "#components/texts/SectionHeader";
import { useProfile } from "#hooks/profile/useProfile";

export function HelpdeskScreen() {
  const { t } = useTranslation("settings");
  const [{ email }] = useProfile();
  const [isSent, setIsSent] = useState(false);
  useAnnouncement(isSent ? t("helpdesk.sent.title") : null);

  return (
    <ScreenLayout title={t("helpdesk.title")} subtitle={t("helpdesk.subtitle")}>
      {isSent ? (
        <Notice
          tone="success"
          title={t("helpdesk.sent.title")}
          message={t("helpdesk.sent.message", { email })}
          actionLabel={t("helpdesk.sent.action")}
          onActionPress={() => setIsSent(false)}
        />
      ) : (
        <HelpTicketForm onSent={() => setIsSent(true)} />
      )}
      <SectionHeader title={t("helpdesk.tickets")} />
      <HelpTicketList />
    </ScreenLayout>
  );
}
