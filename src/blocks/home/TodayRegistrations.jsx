import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { RegistrationCard } from "#blocks/journal/RegistrationCard";
import { Stack } from "#components/containers/Stack";
import { SectionHeader } from "#components/texts/SectionHeader";
import { ROUTES } from "#constants/routes";
import { selectDayRegistrations } from "#domain/journal/registrationDays";
import { useToday } from "#hooks/app/useClock";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";
import { useRegistrations } from "#hooks/journal/useRegistrations";

const MAX_CARD_COUNT = 3;

/** Today's newest registrations, or nothing before the first. */
export function TodayRegistrations() {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const { openRegistration } = useOpenRegistrationEditor();
  const { data: allRegistrations } = useRegistrations();
  const today = useToday();
  const registrations = useMemo(
    () => selectDayRegistrations(allRegistrations, today),
    [allRegistrations, today],
  );
  const totalCount = registrations.length;

  if (totalCount === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader
        title={t("today.title")}
        actionLabel={
          totalCount > MAX_CARD_COUNT
            ? t("today.showAll", { totalCount })
            : undefined
        }
        onActionPress={() => navigation.navigate(ROUTES.JOURNAL)}
      />
      {registrations.slice(0, MAX_CARD_COUNT).map((registration) => (
        <RegistrationCard
          key={registration.id}
          registration={registration}
          onPress={openRegistration}
        />
      ))}
    </Stack>
  );
}
