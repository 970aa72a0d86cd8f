import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { Badge } from "#components/labels/Badge";
import { Skeleton } from "#components/states/Skeleton";
import { AppText } from "#components/texts/AppText";
import { useHelpTickets } from "#hooks/helpdesk/useHelpdesk";
import { useFormatters } from "#hooks/locale/useFormatters";

const COLLAPSED_LINE_COUNT = 3;

function HelpTicketCard({ ticket }) {
  const { t } = useTranslation("settings");
  const { formatInstant } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Stack gap="xs">
        <Row justify="space-between" wrap>
          <AppText variant="caption" color="secondaryText">
            {formatInstant(ticket.createdAt)}
          </AppText>
          <Badge
            label={t(`helpdesk.statuses.${ticket.status}`)}
            tone={ticket.status === "open" ? "primary" : "neutral"}
          />
        </Row>
        <AppText variant="bodyStrong">{ticket.subject}</AppText>
        <AppText
          variant="bodySmall"
          color="secondaryText"
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        >
          {ticket.message}
        </AppText>
      </Stack>
    </Card>
  );
}

export function HelpTicketList() {
  const { t } = useTranslation("settings");
  const { data: tickets, status, retry } = useHelpTickets();

  if (status === "loading") {
    return <Skeleton rowCount={1} />;
  }
  if (status === "error") {
    return (
      <Notice
        tone="danger"
        message={t("helpdesk.loadFailed")}
        actionLabel={t("common:retry")}
        onActionPress={retry}
      />
    );
  }
  if (status === "offline") {
    return <AppText color="secondaryText">{t("helpdesk.offline")}</AppText>;
  }
  if (tickets.length === 0) {
    return <AppText color="secondaryText">{t("helpdesk.empty")}</AppText>;
  }
  return (
    <Stack>
      {tickets.map((ticket) => (
        <HelpTicketCard key={ticket.id} ticket={ticket} />
      ))}
    </Stack>
  );
}
