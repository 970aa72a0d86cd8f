import { useField } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { Row } from "#components/containers/Row";
import { Field } from "#components/inputs/Field";
import { useToday } from "#hooks/app/useClock";

export function TimestampField({ form }) {
  const { t } = useTranslation("journal");
  const today = useToday();
  const { state, handleChange } = useField({ form, name: "timestamp" });
  const [issue] = state.meta.errors;
  const timestamp = state.value;

  return (
    <Field error={issue && t(issue.message)}>
      <Row align="flex-start" wrap>
        <DateTimeField
          mode="date"
          label={t("editor.date")}
          value={timestamp.date}
          // A registration from further east can be dated after `today`.
          maximumDate={timestamp.date > today ? timestamp.date : today}
          onChange={(date) => handleChange({ ...timestamp, date })}
          style={styles.date}
        />
        <DateTimeField
          mode="time"
          label={t("editor.time")}
          value={timestamp.time}
          onChange={(time) => handleChange({ ...timestamp, time })}
          style={styles.time}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexBasis: 170, flexGrow: 1 },
  time: { flexBasis: 150, flexGrow: 1 },
});
