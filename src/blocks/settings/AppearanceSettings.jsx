import { useMutation } from "@tanstack/react-query";
import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { SheetRow } from "#blocks/settings/SheetRow";
import { ListGroup } from "#components/lists/ListGroup";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { LANGUAGES } from "#domain/language";
import { useDeviceSettings } from "#hooks/app/useSettings";
import { themes } from "#styles/themes";

/** Sets the device setting `name` to "system" or one of `values`. */
function ChoiceRow({ name, icon, values, onChange }) {
  const { t } = useTranslation("settings");
  const [settings] = useDeviceSettings();
  const label = t(`appearance.labels.${name}`);
  const getOptionLabel = (value) => t(`appearance.options.${value}`);
  const options = ["system", ...values].map((value) => ({
    value,
    label: getOptionLabel(value),
  }));

  return (
    <SheetRow
      icon={icon}
      label={label}
      value={getOptionLabel(settings[name])}
      renderSheet={(onClose) => (
        <OptionSheet
          isVisible
          title={label}
          options={options}
          value={settings[name]}
          onChange={(value) => onChange({ [name]: value })}
          onClose={onClose}
        />
      )}
    />
  );
}

export function AppearanceSettings() {
  const { t } = useTranslation("settings");
  const [, updateSettings] = useDeviceSettings();
  const save = useMutation({ mutationFn: updateSettings });

  return (
    <>
      <ListGroup title={t("appearance.title")}>
        <ChoiceRow
          name="themeName"
          icon={SunMoon}
          values={Object.keys(themes)}
          onChange={save.mutate}
        />
        <ChoiceRow
          name="language"
          icon={Languages}
          values={LANGUAGES}
          onChange={save.mutate}
        />
      </ListGroup>
      <ErrorNotice error={save.error} />
    </>
  );
}
