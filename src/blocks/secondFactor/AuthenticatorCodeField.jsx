import { useTranslation } from "react-i18next";

import { CodeField } from "#blocks/account/CodeField";

export function AuthenticatorCodeField(fieldProps) {
  const { t } = useTranslation("account");
  return (
    <CodeField
      name="authenticatorCode"
      label={t("secondFactor.code")}
      {...fieldProps}
    />
  );
}
