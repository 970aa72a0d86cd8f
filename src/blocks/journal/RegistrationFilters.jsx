import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DateRangeChip, DateRangeSheet } from "#blocks/journal/DateRangeFilter";
import { Stack } from "#components/containers/Stack";
import { Chip } from "#components/inputs/Chip";
import { ChipGroup } from "#components/inputs/ChipGroup";
import { SearchField } from "#components/inputs/SearchField";
import { REGISTRATION_TYPES } from "#domain/journal/registration";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";

/**
 * Edits `filters`, shaped like EMPTY_FILTERS. `onChange` gets all of them.
 * `children` are further chips.
 */
export function RegistrationFilters({
  filters,
  onChange,
  onSearchFocus,
  hasSearch = true,
  children,
}) {
  const { t } = useTranslation("journal");
  const { getTypeLabel } = useRegistrationLabels();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const updateFilters = (changes) => onChange({ ...filters, ...changes });

  return (
    <Stack gap="sm">
      {hasSearch && (
        <SearchField
          label={t("filters.search")}
          value={filters.searchText}
          onChangeText={(searchText) => updateFilters({ searchText })}
          onFocus={onSearchFocus}
        />
      )}
      <ChipGroup label={t("filters.label")} isScrollable>
        <DateRangeChip
          range={filters}
          onPress={() => setIsSheetVisible(true)}
        />
        {children}
        {REGISTRATION_TYPES.map((type) => (
          <Chip
            key={type}
            label={getTypeLabel(type)}
            isSelected={type === filters.type}
            onPress={() =>
              updateFilters({ type: type === filters.type ? null : type })
            }
          />
        ))}
      </ChipGroup>
      {isSheetVisible && (
        <DateRangeSheet
          range={filters}
          onChange={updateFilters}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Stack>
  );
}
