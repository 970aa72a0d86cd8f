import { useTranslation } from "react-i18next";

import { toDeviceDate, toDeviceTime } from "#domain/common/calendar";
import { getErrorReason } from "#domain/common/errors";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Returns `formatError(error)`, which gives the localised message. */
export function useFormatError() {
  const { t } = useTranslation("errors");
  const formatters = useFormatters();

  return function formatError(error) {
    const retryAt = error.details?.retryAt;
    if (retryAt) {
      return t("rateLimitedUntil", {
        date: formatters.formatDate(toDeviceDate(retryAt)),
        time: formatters.formatTime(toDeviceTime(retryAt)),
      });
    }
    return t(`reasons.${getErrorReason(error)}`, {
      defaultValue: t("reasons.unknown"),
    });
  };
}

/** Returns the localised message for `error`, or null without an error. */
export function useErrorMessage(error) {
  const formatError = useFormatError();
  return error ? formatError(error) : null;
}
