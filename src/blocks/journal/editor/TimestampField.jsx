import { useField } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { Row } from "#components/containers/Row";
import { Field } from "#components/inputs/Field";
import { getDisplayedTimestamp } from "#domain/journal/registrationForm";
import { useCurrentMinute, useToday } from "#hooks/app/useClock";
import { useScaledFlex } from "#styles/useScaledFlex";

export function TimestampField({ form, original }) {
  const { t } = useTranslation("journal");
  const today = useToday();
  const dateStyle = useScaledFlex(170);
  const timeStyle = useScaledFlex(150);
  const { state, handleChange } = useField({ form, name: "timestamp" });
  const [issue] = state.meta.errors;
  const now = useCurrentMinute();
  const timestamp = getDisplayedTimestamp(state.value, { original, now });
  const handlePick = (changes) =>
    handleChange({ ...timestamp, ...changes, isPicked: true });

  return (
    <Field error={issue && t(issue.message)}>
      <Row align="flex-start" wrap>
        <DateTimeField
          mode="date"
          label={t("editor.date")}
          value={timestamp.date}
          // A registration with a greater UTC offset can be dated after `today`.
          maximumDate={timestamp.date > today ? timestamp.date : today}
          onChange={(date) => handlePick({ date })}
          style={dateStyle}
        />
        <DateTimeField
          mode="time"
          label={t("editor.time")}
          value={timestamp.time}
          onChange={(time) => handlePick({ time })}
          style={timeStyle}
        />
      </Row>
    </Field>
  );
}
