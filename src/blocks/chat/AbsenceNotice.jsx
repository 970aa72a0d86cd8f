import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhoneCallButton } from "#blocks/crisis/PhoneCallButton";
import { AppText } from "#components/texts/AppText";
import { getAbsencePhase } from "#domain/chat/absence";
import { useToday } from "#hooks/app/useClock";
import { useAbsence } from "#hooks/chat/useAbsence";
import { useFormatters } from "#hooks/locale/useFormatters";
import { MAX_BAR_TEXT_SCALE } from "#styles/tokens";

/** Tells a client when their therapist is away, and calls the colleague. */
export function AbsenceNotice({ connection: { therapistId, therapistName } }) {
  const { t } = useTranslation("chat");
  const { formatDate } = useFormatters();
  const absence = useAbsence(therapistId);
  const phase = getAbsencePhase(absence, useToday());

  if (!phase) {
    return null;
  }
  const [start, end] = [absence.startDate, absence.endDate].map(formatDate);
  const period =
    start === end
      ? t("absence.oneDay", { start })
      : t("absence.period", { start, end });
  return (
    <View>
      <AppText variant="bodySmall" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
        {t(`absence.phases.${phase}`, { name: therapistName, period })}
      </AppText>
      <PhoneCallButton
        isCompact
        title={t("absence.call", { name: absence.colleagueName })}
        phoneNumber={absence.colleaguePhone}
        countryCode={absence.countryCode}
      />
    </View>
  );
}
