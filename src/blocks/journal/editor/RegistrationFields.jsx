import { useField } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActivitiesField } from "#blocks/activities/ActivitiesField";
import { FormTextField } from "#blocks/forms/FormTextField";
import { FeelingsField } from "#blocks/journal/editor/FeelingsField";
import { MoodField } from "#blocks/journal/editor/MoodField";
import { PrivacyField } from "#blocks/journal/editor/PrivacyField";
import { ThoughtRecordField } from "#blocks/journal/editor/ThoughtRecordField";
import { TimestampField } from "#blocks/journal/editor/TimestampField";
import { SegmentedControl } from "#components/inputs/SegmentedControl";
import {
  MAX_TEXT_LENGTH,
  REGISTRATION_TYPES,
} from "#domain/journal/registration";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { CONTROL_HEIGHT } from "#styles/tokens";

export function RegistrationFields({ form, original, opensThoughtRecord }) {
  const { t } = useTranslation("journal");
  const { getTypeLabel } = useRegistrationLabels();
  const typeField = useField({ form, name: "type" });
  const type = typeField.state.value;

  return (
    <>
      <SegmentedControl
        label={t("editor.type")}
        options={REGISTRATION_TYPES.map((value) => ({
          value,
          label: getTypeLabel(value),
        }))}
        value={type}
        onChange={typeField.handleChange}
      />
      <MoodField form={form} />
      <FeelingsField form={form} />
      <FormTextField
        form={form}
        name="text"
        label={t("editor.text")}
        placeholder={t(`editor.placeholders.${type}`)}
        characterLimit={MAX_TEXT_LENGTH}
        multiline
      />
      <ThoughtRecordField form={form} isInitiallyOpen={opensThoughtRecord} />
      <ActivitiesField form={form} />
      <FormTextField
        form={form}
        name="situation"
        label={t("editor.situation")}
        placeholder={t("editor.situationPlaceholder")}
        multiline
        style={styles.situation}
      />
      <TimestampField form={form} original={original} />
      <PrivacyField form={form} original={original} />
    </>
  );
}

const styles = StyleSheet.create({
  situation: { minHeight: CONTROL_HEIGHT },
});
