import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Badge } from "#components/labels/Badge";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { useHelpTickets } from "#hooks/helpdesk/useHelpdesk";
import { useFormatters } from "#hooks/locale/useFormatters";

const COLLAPSED_LINE_COUNT = 3;

function HelpTicketCard({ ticket }) {
  const { t } = useTranslation("helpdesk");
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
            label={t(`statuses.${ticket.status}`)}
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
        {ticket.isMailUnsent && ticket.status === "open" && (
          <AppText variant="caption">{t("mailUnsent")}</AppText>
        )}
      </Stack>
    </Card>
  );
}

export function HelpTicketList() {
  const { t } = useTranslation("helpdesk");
  const { data: tickets, status, retry } = useHelpTickets();

  if (status !== "ready") {
    return (
      <LoadState
        isInline
        status={status}
        offlineMessage={t("offline")}
        errorMessage={t("loadFailed")}
        onRetry={retry}
      />
    );
  }
  if (tickets.length === 0) {
    return <AppText color="secondaryText">{t("empty")}</AppText>;
  }
  return (
    <Stack>
      {tickets.map((ticket) => (
        <HelpTicketCard key={ticket.id} ticket={ticket} />
      ))}
    </Stack>
  );
}
