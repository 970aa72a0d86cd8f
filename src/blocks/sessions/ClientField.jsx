import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PickerField } from "#components/inputs/PickerField";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { sortByClientName } from "#domain/caseload";

/** Picks one of `connections` by its client. Other props go to PickerField. */
export function ClientField({ connections, value, onChange, ...fieldProps }) {
  const { t, i18n } = useTranslation("sessions");
  const [isOpen, setIsOpen] = useState(false);
  const options = sortByClientName(connections, i18n.language).map(
    ({ id, clientName, clientEmail }) => ({
      value: id,
      label: clientName,
      description: clientEmail,
    }),
  );

  return (
    <>
      <PickerField
        icon={UserRound}
        label={t("editor.client")}
        placeholder={t("editor.chooseClient")}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t("editor.chooseClient")}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
