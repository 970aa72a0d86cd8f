import { useStore } from "@tanstack/react-form";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";

import { FormPickerField } from "#blocks/forms/FormPickerField";
import { OptionField } from "#blocks/sessions/OptionField";
import { Field } from "#components/inputs/Field";
import { SegmentedControl } from "#components/inputs/SegmentedControl";
import { SESSION_COUNT_OPTIONS } from "#domain/sessions/sessionForm";
import {
  INTERVAL_DAYS_BY_REPEAT,
  listStartInstants,
} from "#domain/sessions/sessionSchedule";
import { useFormatters } from "#hooks/locale/useFormatters";

/** The fields that turn a new session into a series. Both get `listeners`. */
export function SeriesFields({ form, listeners }) {
  const { t } = useTranslation("sessions");
  const { formatInstant } = useFormatters();
  const lastInstant = useStore(form.store, ({ values }) =>
    values.repeat === "none" ? null : listStartInstants(values).at(-1),
  );

  return (
    <>
      <Field label={t("editor.repeat")}>
        <FormPickerField
          form={form}
          name="repeat"
          listeners={listeners}
          Picker={SegmentedControl}
          label={t("editor.repeat")}
          options={Object.keys(INTERVAL_DAYS_BY_REPEAT).map((value) => ({
            value,
            label: t(`editor.repeats.${value}`),
          }))}
        />
      </Field>
      {lastInstant && (
        <FormPickerField
          form={form}
          name="sessionCount"
          listeners={listeners}
          Picker={OptionField}
          icon={Repeat}
          label={t("editor.sessionCount")}
          hint={t("editor.seriesHint", { time: formatInstant(lastInstant) })}
          options={SESSION_COUNT_OPTIONS.map((sessionCount) => ({
            value: sessionCount,
            label: t("editor.sessionCountOption", { sessionCount }),
          }))}
        />
      )}
    </>
  );
}
