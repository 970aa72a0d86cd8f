import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";

export function CodeField(fieldProps) {
  const { t } = useTranslation("account");
  return (
    <FormTextField
      name="code"
      label={t("code.label")}
      autoComplete="one-time-code"
      keyboardType="number-pad"
      {...fieldProps}
    />
  );
}
