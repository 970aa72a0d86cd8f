import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DateTile } from "#blocks/sessions/DateTile";
import { SessionStatusBadge } from "#blocks/sessions/SessionStatusBadge";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useSessionLabels } from "#hooks/sessions/useSessionLabels";

/** Opens the room of `session`. It leads with the time unless `isNameShown`. */
export function SessionRow({ session, connection, isNameShown }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const { name, time, status } = useSessionLabels({ session, connection });

  return (
    <Card
      accessibilityLabel={t("list.row", {
        name,
        time,
        status: t(`statuses.${status}`),
      })}
      onPress={() =>
        navigation.navigate(ROUTES.SESSION_ROOM, { sessionId: session.id })
      }
    >
      <Row gap="md">
        <DateTile session={session} />
        <View style={styles.texts}>
          {isNameShown && (
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
          )}
          <Row wrap style={styles.timeLine}>
            <AppText variant={isNameShown ? "label" : "bodyStrong"}>
              {time}
            </AppText>
            {status !== session.status && (
              <SessionStatusBadge status={status} />
            )}
          </Row>
          {session.agenda ? (
            <AppText
              variant="bodySmall"
              color="secondaryText"
              numberOfLines={1}
            >
              {session.agenda.replace(/\s*\n\s*/g, " · ")}
            </AppText>
          ) : null}
        </View>
        <Icon icon={ChevronRight} color="inputBorder" size={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  timeLine: { rowGap: 0 },
});
