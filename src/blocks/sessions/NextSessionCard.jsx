import { useNavigation } from "@react-navigation/native";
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
import { ROUTES } from "#constants/routes";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useNextSession } from "#hooks/sessions/useNextSession";

function useHomeSession() {
  const navigation = useNavigation();
  const { connection } = useActiveConnection();
  const session = useNextSession(connection?.id);
  return {
    session: connection && session,
    name: connection?.therapistName,
    openRoom: () =>
      navigation.navigate(ROUTES.SESSION_ROOM, { sessionId: session.id }),
  };
}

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
