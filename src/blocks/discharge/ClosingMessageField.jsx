import { useTranslation } from "react-i18next";

import { TextField } from "#components/inputs/TextField";
import { useClosingMessage } from "#hooks/discharge/useEndTreatment";

export function ClosingMessageField({ connection }) {
  const { t } = useTranslation("discharge");
  const { text, setText, errorKey } = useClosingMessage(connection.id);

  return (
    <TextField
      multiline
      label={t("message.label")}
      hint={t("message.hint", { name: connection.clientName })}
      error={errorKey && t(errorKey, { length: text.trim().length })}
      value={text}
      onChangeText={setText}
    />
  );
}
