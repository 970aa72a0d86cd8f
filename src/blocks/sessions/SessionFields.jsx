import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { FormPickerField } from "#blocks/forms/FormPickerField";
import { FormTextField } from "#blocks/forms/FormTextField";
import { ClientField } from "#blocks/sessions/ClientField";
import { OptionField } from "#blocks/sessions/OptionField";
import { ScheduleWarnings } from "#blocks/sessions/ScheduleWarnings";
import { SeriesFields } from "#blocks/sessions/SeriesFields";
import { VideoUrlField } from "#blocks/sessions/VideoUrlField";
import { Row } from "#components/containers/Row";
import { createId } from "#domain/common/ids";
import {
  DURATION_OPTIONS,
  MAX_AGENDA_LENGTH,
} from "#domain/sessions/sessionForm";
import { useToday } from "#hooks/app/useClock";
import { useScaledFlex } from "#styles/useScaledFlex";

export function SessionFields({ form, lastVideoUrl, isNew, isClientFixed }) {
  const { t } = useTranslation("sessions");
  const today = useToday();
  const dateStyle = useScaledFlex(170, 3);
  const timeStyle = useScaledFlex(140, 2);

  // A save with a lost response may have used the id. A new client, date or
  // series needs a new id, so that it does not overwrite that session.
  const idListeners = { onChange: () => form.setFieldValue("id", createId()) };

  return (
    <>
      {!isClientFixed && (
        <FormPickerField
          form={form}
          name="connectionId"
          listeners={idListeners}
          Picker={ClientField}
        />
      )}
      <Row align="flex-start" gap="lg" wrap>
        <FormPickerField
          form={form}
          name="date"
          listeners={isNew ? idListeners : undefined}
          Picker={DateTimeField}
          mode="date"
          label={t("editor.date")}
          minimumDate={today}
          style={dateStyle}
        />
        <FormPickerField
          form={form}
          name="time"
          Picker={DateTimeField}
          mode="time"
          label={t("editor.time")}
          style={timeStyle}
        />
      </Row>
      <form.Subscribe selector={(state) => state.values}>
        {(values) => <ScheduleWarnings values={values} />}
      </form.Subscribe>
      <FormPickerField
        form={form}
        name="durationMinutes"
        Picker={OptionField}
        icon={Hourglass}
        label={t("editor.duration")}
        options={DURATION_OPTIONS.map((minutes) => ({
          value: minutes,
          label: t("duration", { minutes }),
        }))}
      />
      {isNew && <SeriesFields form={form} listeners={idListeners} />}
      <FormTextField
        form={form}
        name="agenda"
        multiline
        label={t("editor.agenda")}
        placeholder={t("editor.agendaPlaceholder")}
        hint={t("editor.agendaHint")}
        characterLimit={MAX_AGENDA_LENGTH}
      />
      <VideoUrlField form={form} lastVideoUrl={lastVideoUrl} />
    </>
  );
}
