import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { AppLockOfferCard } from "#blocks/lock/AppLockOfferCard";
import { DEFAULT_JOURNAL_TIME } from "#blocks/reminders/ReminderSettings";
import { OfferCard } from "#components/feedback/OfferCard";
import { useToast } from "#components/feedback/Toast";
import { useUserSettings } from "#hooks/app/useSettings";
import { useRegistrations } from "#hooks/journal/useRegistrations";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useAnswerReminderOffer } from "#hooks/reminders/useAnswerReminderOffer";

function ReminderOfferCard() {
  const { t } = useTranslation("home");
  const showToast = useToast();
  const { formatTime } = useFormatters();
  const time = formatTime(DEFAULT_JOURNAL_TIME);
  const answerMutation = useAnswerReminderOffer({
    onSuccess: (isAccepted) =>
      showToast({
        message: isAccepted
          ? t("reminderOffer.accepted", { time })
          : t("reminderOffer.declined"),
      }),
  });

  return (
    <OfferCard
      icon={Bell}
      title={t("reminderOffer.title")}
      message={t("reminderOffer.message")}
      accept={{
        label: t("reminderOffer.accept", { time }),
        onPress: () => answerMutation.mutate(DEFAULT_JOURNAL_TIME),
      }}
      decline={{
        label: t("reminderOffer.decline"),
        onPress: () => answerMutation.mutate(null),
      }}
    >
      <ErrorNotice error={answerMutation.error} />
    </OfferCard>
  );
}

/** One offer at a time: the daily reminder after the first entry, or the app lock. */
export function HomeOffer() {
  const [{ journalReminderTime, hasAnsweredReminderOffer }] = useUserSettings();
  const { data: registrations } = useRegistrations();
  const isReminderOffered =
    registrations.length > 0 &&
    journalReminderTime === null &&
    !hasAnsweredReminderOffer;

  return isReminderOffered ? <ReminderOfferCard /> : <AppLockOfferCard />;
}
