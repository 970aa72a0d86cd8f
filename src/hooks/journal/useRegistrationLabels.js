import { memoize, upperFirst } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { BUILT_IN_FEELINGS } from "#domain/journal/feelings";

/** Returns functions that name a type and a feeling in the user's language. */
export function useRegistrationLabels() {
  const { t } = useTranslation("journal");
  // Memoised, because an export names the feelings of every registration.
  return useMemo(
    () => ({
      getTypeLabel: memoize((type) => t(`types.${type}`)),
      getFeelingLabel: memoize((feeling) =>
        BUILT_IN_FEELINGS.includes(feeling)
          ? t(`feelings.${feeling}`)
          : upperFirst(feeling),
      ),
    }),
    [t],
  );
}
