import "dayjs/locale/nl.js";

import dayjs from "dayjs";
import { upperFirst } from "es-toolkit";
import { getCalendars } from "expo-localization";
import { createContext, useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";

import {
  addDays,
  isSameYear,
  toDeviceDate,
  toDeviceTime,
} from "#domain/common/calendar";
import { useToday } from "#hooks/app/useClock";

function createFormatters({ t, language, today }) {
  const relativeDayNames = {
    [addDays(today, -1)]: t("dates.yesterday"),
    [today]: t("dates.today"),
    [addDays(today, 1)]: t("dates.tomorrow"),
  };
  const is12HourClock = getCalendars()[0].uses24hourClock === false;
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  /** Formats a date with a dayjs `pattern`. */
  function formatPattern(date, pattern) {
    return dayjs(date).locale(language).format(pattern);
  }

  function formatWithOtherYear(date, pattern) {
    const isThisYear = isSameYear(date, today);
    return formatPattern(date, isThisYear ? pattern : `${pattern} YYYY`);
  }

  /** "10 Feb" */
  function formatDate(date) {
    return formatWithOtherYear(date, "D MMM");
  }

  /** "Wednesday 10 February" */
  function formatLongDate(date) {
    return upperFirst(formatWithOtherYear(date, "dddd D MMMM"));
  }

  /** "Today", or "Wednesday 10 February" */
  function formatDay(date) {
    return relativeDayNames[date] ?? formatLongDate(date);
  }

  /** "Today", or "Wed 10 Feb" */
  function formatShortDay(date) {
    // dayjs abbreviates a Dutch weekday with a full stop, and a month without.
    const text = formatWithOtherYear(date, "ddd D MMM").replace(".", "");
    return relativeDayNames[date] ?? upperFirst(text);
  }

  /** Formats "HH:mm" for the device's 12-hour or 24-hour clock. */
  function formatTime(time) {
    return is12HourClock ? dayjs(`2000-01-01T${time}`).format("h:mm A") : time;
  }

  /** "Today, 14:30", in the device's time zone */
  function formatInstant(instant) {
    const day = formatShortDay(toDeviceDate(instant));
    return `${day}, ${formatTime(toDeviceTime(instant))}`;
  }

  return {
    is12HourClock,
    formatPattern,
    formatDate,
    formatLongDate,
    formatDay,
    formatShortDay,
    formatTime,
    formatInstant,
    /** "5.0" or "5,0" */
    formatDecimal: (value) => decimalFormat.format(value),
  };
}

export const FormattersContext = createContext(null);

/** Builds the value of FormattersContext. */
export function useCreateFormatters() {
  const { t, i18n } = useTranslation("layout");
  const { language } = i18n;
  const today = useToday();
  return useMemo(
    () => createFormatters({ t, language, today }),
    [t, language, today],
  );
}

/** Returns date and number formatters for the user's language. */
export function useFormatters() {
  return useContext(FormattersContext);
}
