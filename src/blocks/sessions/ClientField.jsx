import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { OptionField } from "#blocks/sessions/OptionField";
import { useClientOptions } from "#hooks/connections/useClientOptions";

/** Picks an active connection by its client. Props go to OptionField. */
export function ClientField(fieldProps) {
  const { t } = useTranslation("sessions");
  const options = useClientOptions();

  return (
    <OptionField
      icon={UserRound}
      label={t("editor.client")}
      placeholder={t("editor.chooseClient")}
      sheetTitle={t("editor.chooseClient")}
      options={options}
      {...fieldProps}
    />
  );
}
