import { useState } from "react";
import { useTranslation } from "react-i18next";

import { HelpTicketForm } from "#blocks/helpdesk/HelpTicketForm";
import { HelpTicketList } from "#blocks/helpdesk/HelpTicketList";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Notice } from "#components/feedback/Notice";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { SectionHeader } from "#components/texts/SectionHeader";
import { useProfile } from "#hooks/account/useProfile";

export function HelpdeskScreen() {
  const { t } = useTranslation("helpdesk");
  const [{ email }] = useProfile();
  const [isSent, setIsSent] = useState(false);
  useAnnouncement(isSent ? t("sent.title") : null);

  return (
    <ScreenLayout title={t("title")} subtitle={t("subtitle")}>
      {isSent ? (
        <Notice
          tone="success"
          title={t("sent.title")}
          message={t("sent.message", { email })}
          actionLabel={t("sent.action")}
          onActionPress={() => setIsSent(false)}
        />
      ) : (
        <HelpTicketForm onSent={() => setIsSent(true)} />
      )}
      <SectionHeader title={t("tickets")} />
      <HelpTicketList />
    </ScreenLayout>
  );
}
