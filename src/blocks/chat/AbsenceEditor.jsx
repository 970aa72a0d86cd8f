import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { FormPickerField } from "#blocks/forms/FormPickerField";
import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Button } from "#components/buttons/Button";
import { Row } from "#components/containers/Row";
import { ListRow } from "#components/lists/ListRow";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { ANNOUNCEMENT_DAY_COUNT, hasAbsenceEnded } from "#domain/chat/absence";
import { useToday } from "#hooks/app/useClock";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useAbsence, useAbsenceForm } from "#hooks/chat/useAbsence";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useScaledFlex } from "#styles/useScaledFlex";

function AbsenceSheet({ savedAbsence, isRemovable, onClose }) {
  const { t } = useTranslation("chat");
  const dateStyle = useScaledFlex(184);
  const { form, mutation } = useAbsenceForm({ savedAbsence, onSaved: onClose });

  return (
    <BottomSheet isVisible title={t("absence.title")} onClose={onClose}>
      <AppText variant="bodySmall" color="secondaryText">
        {t("absence.hint", { dayCount: ANNOUNCEMENT_DAY_COUNT })}
      </AppText>
      <Row align="flex-start" gap="lg" wrap>
        {["startDate", "endDate"].map((name) => (
          <FormPickerField
            key={name}
            form={form}
            name={name}
            Picker={DateTimeField}
            mode="date"
            label={t(`absence.dates.${name}`)}
            style={dateStyle}
          />
        ))}
      </Row>
      <FormTextField
        form={form}
        name="colleagueName"
        label={t("absence.colleagueName")}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="colleaguePhone"
        label={t("absence.colleaguePhone")}
        inputMode="tel"
      />
      <SubmitButton form={form} mutation={mutation} label={t("common:save")} />
      {isRemovable && (
        <Button
          variant="dangerText"
          label={t("absence.remove")}
          isDisabled={mutation.isPending}
          onPress={() => mutation.mutate(null)}
        />
      )}
    </BottomSheet>
  );
}

/** A list row with the therapist's own absence, which opens its editor. */
export function AbsenceEditor() {
  const { t } = useTranslation("chat");
  const { formatDate } = useFormatters();
  const today = useToday();
  const absence = useAbsence(useCurrentUser().userId);
  const [isEditing, setIsEditing] = useState(false);
  const isPlanned = Boolean(absence) && !hasAbsenceEnded(absence, today);
  const description = isPlanned
    ? t("absence.summary", {
        start: formatDate(absence.startDate),
        end: formatDate(absence.endDate),
        name: absence.colleagueName,
      })
    : t("absence.prompt");

  return (
    <>
      <ListRow
        icon={CalendarOff}
        label={t("absence.title")}
        description={description}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <AbsenceSheet
          savedAbsence={absence}
          isRemovable={isPlanned}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
