import { useTranslation } from "react-i18next";

import { getErrorReason } from "#domain/errors";

/** Returns what to tell the user about `error`, or null if there is none. */
export function useErrorMessage(error) {
  const { t } = useTranslation("errors");
  if (!error) {
    return null;
  }
  return t(`reasons.${getErrorReason(error)}`, {
    defaultValue: t("reasons.unknown"),
  });
}
