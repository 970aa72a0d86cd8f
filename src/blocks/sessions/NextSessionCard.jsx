import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { IconTile } from "#components/icons/IconTile";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useHomeSession } from "#hooks/sessions/useHomeSession";

/** Home's "Join", while a session is live. */
export function LiveSessionCard() {
  const { t } = useTranslation("sessions");
  const { session, name, openRoom } = useHomeSession();

  if (session?.status !== "live") {
    return null;
  }
  return (
    <Card>
      <Stack>
        <Row gap="md">
          <IconTile icon={Radio} tone="success" size={44} />
          <LabelWithDescription
            label={t("home.live")}
            description={t("withName", { name })}
          />
        </Row>
        <Button label={t("home.join")} onPress={openRoom} />
      </Stack>
    </Card>
  );
}

/** Home's link to the next session, while none is live. */
export function NextSessionCard() {
  const { t } = useTranslation("sessions");
  const { formatInstant } = useFormatters();
  const { session, name, openRoom } = useHomeSession();

  if (session?.status !== "scheduled") {
    return null;
  }
  const time = formatInstant(session.scheduledAt);
  return (
    <ListGroup>
      <ListRow
        icon={CalendarClock}
        label={t("home.next")}
        description={t("home.timeWithName", { time, name })}
        onPress={openRoom}
      />
    </ListGroup>
  );
}
