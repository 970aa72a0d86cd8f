import { useStore } from "@tanstack/react-form";
import BellOff from "lucide-react-native/icons/bell-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { WeekdayField } from "#blocks/tasks/WeekdayField";
import { Row } from "#components/containers/Row";
import { Notice } from "#components/feedback/Notice";
import { Field } from "#components/inputs/Field";
import { SegmentedControl } from "#components/inputs/SegmentedControl";
import {
  DEFAULT_REMINDER_TIME,
  getFirstDueDate,
  hasMissedReminder,
  REPEAT_OPTIONS,
} from "#domain/tasks/schedule";
import { getTaskKind } from "#domain/tasks/taskKinds";
import { useCurrentMinute, useToday } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useScaledFlex } from "#styles/useScaledFlex";

/** Binds a clearable DateTimeField to the field `name` of `form`. */
function FormDateTimeField({ form, name, onChange, ...fieldProps }) {
  const { t } = useTranslation("tasks");

  return (
    <form.Field name={name}>
      {({ state: { value, meta }, handleChange }) => (
        <DateTimeField
          placeholder={t("editor.notSet")}
          value={value}
          error={meta.errors[0] && t(meta.errors[0].message)}
          onChange={onChange ?? handleChange}
          onClear={() => handleChange(null)}
          {...fieldProps}
        />
      )}
    </form.Field>
  );
}

/**
 * The schedule of a task. Until the user picks a date, `dueDate` derives from
 * `dueTime`.
 */
export function TaskScheduleFields({ form }) {
  const { t } = useTranslation("tasks");
  const { formatTime } = useFormatters();
  const dateStyle = useScaledFlex(184);
  const timeStyle = useScaledFlex(150, 4);
  const now = useCurrentMinute();
  const today = useToday();
  const [isDateDerived, setIsDateDerived] = useState(false);
  const repeat = useStore(form.store, ({ values }) => values.repeat);
  const { repeatOptions = REPEAT_OPTIONS } = useStore(
    form.store,
    ({ values }) => getTaskKind(values),
  );
  const isReminderMissed = useStore(form.store, ({ values }) =>
    hasMissedReminder(values, now),
  );
  const isRepeating = repeat !== "none";

  function deriveDate(dueTime) {
    if (isDateDerived || form.getFieldValue("dueDate") === null) {
      setIsDateDerived(true);
      form.setFieldValue("dueDate", getFirstDueDate(dueTime, now));
    }
  }

  function handleDateChange(date) {
    setIsDateDerived(false);
    form.setFieldValue("dueDate", date);
  }

  function handleTimeChange(time) {
    deriveDate(time);
    form.setFieldValue("dueTime", time);
  }

  function handleRepeatChange(newRepeat) {
    const willRepeat = newRepeat !== "none";
    const dueDate = form.getFieldValue("dueDate");
    if (willRepeat !== isRepeating && dueDate !== null && dueDate < today) {
      // A past `dueDate` would make a one-off task overdue, or give a new routine
      // missed days.
      form.setFieldValue("dueDate", today);
    } else if (willRepeat) {
      deriveDate(form.getFieldValue("dueTime"));
    }
    form.setFieldValue("repeat", newRepeat);
  }

  return (
    <>
      <Field
        hint={t("editor.reminderHint", {
          time: formatTime(DEFAULT_REMINDER_TIME),
        })}
      >
        <Row align="flex-start" wrap>
          <FormDateTimeField
            form={form}
            name="dueDate"
            mode="date"
            label={isRepeating ? t("editor.startDate") : t("editor.date")}
            onChange={handleDateChange}
            style={dateStyle}
          />
          <FormDateTimeField
            form={form}
            name="dueTime"
            mode="time"
            label={t("editor.time")}
            onChange={handleTimeChange}
            style={timeStyle}
          />
        </Row>
      </Field>
      {isReminderMissed && (
        <Notice
          icon={BellOff}
          message={isRepeating ? t("editor.passedToday") : t("editor.passed")}
        />
      )}
      <Field label={t("editor.repeat")}>
        <SegmentedControl
          label={t("editor.repeat")}
          options={repeatOptions.map((value) => ({
            value,
            label: t(`repeats.${value}`),
          }))}
          value={repeat}
          onChange={handleRepeatChange}
        />
      </Field>
      {repeat === "daily" && <WeekdayField form={form} />}
      {isRepeating && (
        <FormDateTimeField
          form={form}
          name="endDate"
          mode="date"
          label={t("editor.endDate")}
        />
      )}
    </>
  );
}
