import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { toDeviceTime } from "#domain/common/calendar";
import { useFormatters } from "#hooks/locale/useFormatters";
import { spacing } from "#styles/tokens";

const MARKS_BY_STATE = {
  sending: { icon: Clock, color: "secondaryText" },
  sent: { icon: Check, color: "secondaryText" },
  read: { icon: CheckCheck, color: "primary" },
  failed: { icon: CircleAlert, color: "danger" },
};

/** The time under a message, and the `state` of the user's own. */
export function MessageFooter({ sentAt, state, otherName }) {
  const { t } = useTranslation("chat");
  const time = useFormatters().formatTime(toDeviceTime(sentAt));
  const mark = MARKS_BY_STATE[state];
  const label = mark
    ? t("sentByYou", { time, state: t(`states.${state}`) })
    : t("sentByOther", { time, name: otherName });

  return (
    <Row
      accessible
      aria-label={label}
      gap="xs"
      justify={mark ? "flex-end" : "flex-start"}
      style={styles.footer}
    >
      <AppText variant="caption" color="secondaryText">
        {time}
      </AppText>
      {mark ? (
        <>
          <Icon icon={mark.icon} color={mark.color} size={14} />
          <AppText variant="caption" color={mark.color}>
            {t(`states.${state}`)}
          </AppText>
        </>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.xs },
});
