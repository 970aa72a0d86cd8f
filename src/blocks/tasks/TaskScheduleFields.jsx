import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { Row } from "#components/containers/Row";
import { Field } from "#components/inputs/Field";
import { SegmentedControl } from "#components/inputs/SegmentedControl";
import { toDeviceDate } from "#domain/calendar";
import { DEFAULT_REMINDER_TIME } from "#domain/recurrence";
import { REPEAT_OPTIONS } from "#domain/task";
import { useFormatters } from "#hooks/locale/useFormatters";

/** The date, time and repeat of a task. Setting a time or a repeat sets a date. */
export function TaskScheduleFields({ form }) {
  const { t } = useTranslation("tasks");
  const { formatTime } = useFormatters();

  function setMissingDate() {
    form.setFieldValue("dueDate", (date) => date ?? toDeviceDate(new Date()));
  }

  function handleTimeChange(time) {
    setMissingDate();
    form.setFieldValue("dueTime", time);
  }

  function handleRepeatChange(repeat) {
    if (repeat !== "none") {
      setMissingDate();
    }
    form.setFieldValue("repeat", repeat);
  }

  return (
    <>
      <Field
        hint={t("editor.reminderHint", {
          time: formatTime(DEFAULT_REMINDER_TIME),
        })}
      >
        <Row align="flex-start" wrap>
          <form.Field name="dueDate">
            {({ state: { value, meta }, handleChange }) => (
              <DateTimeField
                mode="date"
                label={t("editor.date")}
                placeholder={t("editor.notSet")}
                value={value}
                error={meta.errors[0] && t(meta.errors[0].message)}
                onChange={handleChange}
                onClear={() => handleChange(null)}
                style={styles.date}
              />
            )}
          </form.Field>
          <form.Field name="dueTime">
            {({ state, handleChange }) => (
              <DateTimeField
                mode="time"
                label={t("editor.time")}
                placeholder={t("editor.notSet")}
                value={state.value}
                onChange={handleTimeChange}
                onClear={() => handleChange(null)}
                style={styles.time}
              />
            )}
          </form.Field>
        </Row>
      </Field>
      <form.Field name="repeat">
        {({ state }) => (
          <Field label={t("editor.repeat")}>
            <SegmentedControl
              label={t("editor.repeat")}
              options={REPEAT_OPTIONS.map((value) => ({
                value,
                label: t(`repeats.${value}`),
              }))}
              value={state.value}
              onChange={handleRepeatChange}
            />
          </Field>
        )}
      </form.Field>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexBasis: 184, flexGrow: 1 },
  time: { flexBasis: 150, flexGrow: 4 },
});
