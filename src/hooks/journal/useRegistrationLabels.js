import { upperFirst } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { BUILT_IN_FEELINGS } from "#domain/feelings";

/** Returns functions that name a type and a feeling in the user's language. */
export function useRegistrationLabels() {
  const { t } = useTranslation("journal");
  return useMemo(
    () => ({
      getTypeLabel: (type) => t(`types.${type}`),
      getFeelingLabel: (feeling) =>
        BUILT_IN_FEELINGS.includes(feeling)
          ? t(`feelings.${feeling}`)
          : upperFirst(feeling),
    }),
    [t],
  );
}
