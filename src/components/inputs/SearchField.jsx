import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { IconButton } from "#components/buttons/IconButton";
import { AppTextInput } from "#components/inputs/AppTextInput";

/** A search input with a clear button. `label` names it and is its placeholder. */
export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation("common");
  const inputLabel = label ?? t("search");
  const clearButton = value ? (
    <IconButton
      icon={X}
      label={t("clearSearch")}
      color="secondaryText"
      onPress={() => onChangeText("")}
    />
  ) : null;

  return (
    <AppTextInput
      role="searchbox"
      label={inputLabel}
      placeholder={inputLabel}
      icon={Search}
      accessory={clearButton}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
    />
  );
}
