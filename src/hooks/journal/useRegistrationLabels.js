import { upperFirst } from "es-toolkit";
import { useMemo } from "react";

import { BUILT_IN_FEELINGS } from "#domain/journal/feelings";
import { useCachedTranslation } from "#locales/useCachedTranslation";

/** Returns functions that name a type and a feeling in the user's language. */
export function useRegistrationLabels() {
  const t = useCachedTranslation();
  return useMemo(
    () => ({
      getTypeLabel: (type) => t(`journal:types.${type}`),
      getFeelingLabel: (feeling) =>
        BUILT_IN_FEELINGS.includes(feeling)
          ? t(`journal:feelings.${feeling}`)
          : upperFirst(feeling),
    }),
    [t],
  );
}
