import Calendar from "lucide-react-native/icons/calendar";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { Button } from "#components/buttons/Button";
import { Chip } from "#components/inputs/Chip";
import { ChipGroup } from "#components/inputs/ChipGroup";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { addDays } from "#domain/common/calendar";
import { useToday } from "#hooks/app/useClock";
import { useFormatters } from "#hooks/locale/useFormatters";

const PRESET_DAY_COUNTS = [7, 30, 90];

export function DateRangeChip({ range: { startDate, endDate }, onPress }) {
  const { t } = useTranslation("journal");
  const { formatDate } = useFormatters();
  const start = startDate && formatDate(startDate);
  const end = endDate && formatDate(endDate);

  function getLabel() {
    if (start && end) {
      return start === end ? start : `${start} – ${end}`;
    }
    if (start) {
      return t("filters.fromDate", { date: start });
    }
    return end ? t("filters.untilDate", { date: end }) : t("filters.allDates");
  }

  return (
    <Chip
      label={getLabel()}
      icon={Calendar}
      isSelected={Boolean(start || end)}
      onPress={onPress}
    />
  );
}

/** A date that would invert the range moves the other bound with it. */
export function DateRangeSheet({ range, onChange, onClose }) {
  const { t } = useTranslation("journal");
  const today = useToday();
  const { startDate, endDate } = range;
  const presets = [
    { label: t("filters.allDates"), startDate: null },
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      label: t("filters.lastDays", { dayCount }),
      startDate: addDays(today, 1 - dayCount),
    })),
  ];

  function handlePresetPress(preset) {
    onChange({ startDate: preset.startDate, endDate: null });
    onClose();
  }

  function handleStartChange(date) {
    const isInverted = endDate !== null && date > endDate;
    onChange({ startDate: date, endDate: isInverted ? date : endDate });
  }

  function handleEndChange(date) {
    const isInverted = startDate !== null && date < startDate;
    onChange({ startDate: isInverted ? date : startDate, endDate: date });
  }

  return (
    <BottomSheet isVisible title={t("filters.dateRange")} onClose={onClose}>
      <ChipGroup label={t("filters.presets")}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={startDate === preset.startDate && !endDate}
            onPress={() => handlePresetPress(preset)}
          />
        ))}
      </ChipGroup>
      <DateTimeField
        mode="date"
        label={t("filters.from")}
        placeholder={t("filters.anyDate")}
        value={startDate}
        maximumDate={today}
        onChange={handleStartChange}
        onClear={() => onChange({ startDate: null, endDate })}
      />
      <DateTimeField
        mode="date"
        label={t("filters.until")}
        placeholder={t("filters.anyDate")}
        value={endDate}
        maximumDate={today}
        onChange={handleEndChange}
        onClear={() => onChange({ startDate, endDate: null })}
      />
      <Button label={t("common:done")} onPress={onClose} />
    </BottomSheet>
  );
}
