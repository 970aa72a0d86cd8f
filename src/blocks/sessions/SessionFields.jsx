import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { FormTextField } from "#blocks/forms/FormTextField";
import { ClientField } from "#blocks/sessions/ClientField";
import { Row } from "#components/containers/Row";
import { createId } from "#domain/ids";
import { MAX_AGENDA_LENGTH } from "#domain/sessionForm";
import { useToday } from "#hooks/app/useClock";

export function SessionFields({ form, connections, isClientFixed }) {
  const { t } = useTranslation("sessions");
  const today = useToday();

  function getPickerProps({ state: { value, meta }, handleChange }) {
    const [error] = meta.errors;
    return { value, error: error && t(error.message), onChange: handleChange };
  }

  // A save whose reply was lost may have used the id, for a session that one
  // with another client or on another day must not replace.
  const replaceId = () => form.setFieldValue("id", createId());

  return (
    <>
      {!isClientFixed && (
        <form.Field name="connectionId" listeners={{ onChange: replaceId }}>
          {(field) => (
            <ClientField connections={connections} {...getPickerProps(field)} />
          )}
        </form.Field>
      )}
      <Row align="flex-start" gap="lg" wrap>
        <form.Field name="date" listeners={{ onChange: replaceId }}>
          {(field) => (
            <DateTimeField
              mode="date"
              label={t("editor.date")}
              minimumDate={today}
              style={styles.date}
              {...getPickerProps(field)}
            />
          )}
        </form.Field>
        <form.Field name="time">
          {(field) => (
            <DateTimeField
              mode="time"
              label={t("editor.time")}
              style={styles.time}
              {...getPickerProps(field)}
            />
          )}
        </form.Field>
      </Row>
      <FormTextField
        form={form}
        name="agenda"
        multiline
        label={t("editor.agenda")}
        placeholder={t("editor.agendaPlaceholder")}
        hint={t("editor.agendaHint")}
        characterLimit={MAX_AGENDA_LENGTH}
      />
      <FormTextField
        form={form}
        name="videoUrl"
        label={t("editor.videoUrl")}
        hint={t("editor.videoUrlHint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexBasis: 170, flexGrow: 3 },
  time: { flexBasis: 140, flexGrow: 2 },
});
