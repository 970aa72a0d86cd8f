import { useTranslation } from "react-i18next";

import { ScreenTitle } from "#blocks/layout/ScreenTitle";
import { SessionStatusBadge } from "#blocks/sessions/SessionStatusBadge";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { useSessionLabels } from "#hooks/sessions/useSessionLabels";

/** The status, time and other member of a session. `action` follows the status. */
export function SessionHeader({ session, connection, action }) {
  const { t } = useTranslation("sessions");
  const { name, time, status } = useSessionLabels({ session, connection });
  const minutes = session.durationMinutes;
  const subtitle = minutes
    ? t("withNameAndDuration", { name, minutes })
    : t("withName", { name });

  return (
    <Stack gap="sm">
      <Row justify="space-between" wrap>
        <SessionStatusBadge status={status} />
        {action}
      </Row>
      <ScreenTitle title={time} subtitle={subtitle} />
    </Stack>
  );
}
