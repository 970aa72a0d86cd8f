import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { TextField } from "#components/inputs/TextField";

function PrefilledTextField({ value, prefilledValue, ...fieldProps }) {
  return <TextField value={value ?? prefilledValue} {...fieldProps} />;
}

/** The field `videoUrl` of `form`, which shows `lastVideoUrl` while it is null. */
export function VideoUrlField({ form, lastVideoUrl }) {
  const { t } = useTranslation("sessions");

  return (
    <FormTextField
      form={form}
      name="videoUrl"
      Input={PrefilledTextField}
      prefilledValue={lastVideoUrl}
      label={t("editor.videoUrl")}
      hint={t("editor.videoUrlHint")}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
