import { useMutation } from "@tanstack/react-query";
import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { SheetRow } from "#blocks/settings/SheetRow";
import { ListGroup } from "#components/lists/ListGroup";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { LANGUAGES } from "#domain/common/language";
import { useProfile } from "#hooks/account/useProfile";
import { useDeviceSettings } from "#hooks/app/useSettings";
import { themes } from "#styles/themes";

/** Sets the setting `name` to "system" or one of `values`. */
function ChoiceRow({ name, icon, values, selectedValue = "system", onChange }) {
  const { t } = useTranslation("settings");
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
      value={getOptionLabel(selectedValue)}
      renderSheet={(onClose) => (
        <OptionSheet
          isVisible
          title={label}
          options={options}
          value={selectedValue}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

export function AppearanceSettings() {
  const { t } = useTranslation("settings");
  const [{ themeName }, updateSettings] = useDeviceSettings();
  const [{ appLanguage }, updateProfile] = useProfile();
  const themeMutation = useMutation({ mutationFn: updateSettings });
  const languageMutation = useMutation({ mutationFn: updateProfile });

  return (
    <>
      <ListGroup title={t("appearance.title")}>
        <ChoiceRow
          name="themeName"
          icon={SunMoon}
          values={Object.keys(themes)}
          selectedValue={themeName}
          onChange={(value) => themeMutation.mutate({ themeName: value })}
        />
        <ChoiceRow
          name="language"
          icon={Languages}
          values={LANGUAGES}
          selectedValue={appLanguage}
          onChange={(value) => languageMutation.mutate({ appLanguage: value })}
        />
      </ListGroup>
      <ErrorNotice error={themeMutation.error ?? languageMutation.error} />
    </>
  );
}
