import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";

export function EmailField(fieldProps) {
  const { t } = useTranslation("account");
  return (
    <FormTextField
      name="email"
      label={t("email")}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      keyboardType="email-address"
      {...fieldProps}
    />
  );
}
