import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CheckInSheet } from "#blocks/checkIn/CheckInSheet";
import { NextStep } from "#blocks/checkIn/NextStep";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { MoodScale } from "#components/mood/MoodScale";
import { AppText } from "#components/texts/AppText";
import { useCheckIn } from "#hooks/checkIn/useCheckIn";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";
import { spacing } from "#styles/tokens";

/**
 * The mood scale, or after a check-in its next step. It does not wait for the
 * journal to load.
 */
export function CheckIn() {
  const { t } = useTranslation("checkIn");
  const { openNewRegistration } = useOpenRegistrationEditor();
  const { original, savedRegistration, openSheet, closeSheet, dismiss } =
    useCheckIn();

  return (
    <Stack gap="xs" style={styles.checkIn}>
      {savedRegistration ? (
        <NextStep registration={savedRegistration} onDismiss={dismiss} />
      ) : (
        <Stack>
          <AppText variant="heading">{t("prompt")}</AppText>
          <MoodScale onChange={openSheet} />
        </Stack>
      )}
      <Button
        label={t("journal:newRegistration")}
        icon={Plus}
        variant="text"
        onPress={openNewRegistration}
      />
      {original && (
        <CheckInSheet
          key={original.id}
          original={original}
          onClose={closeSheet}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  checkIn: {
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
