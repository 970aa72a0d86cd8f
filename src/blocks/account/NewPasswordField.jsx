import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { PasswordField } from "#components/inputs/PasswordField";

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation("account");
  return (
    <FormTextField
      Input={PasswordField}
      label={t("newPassword")}
      hint={t("passwordHint")}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
