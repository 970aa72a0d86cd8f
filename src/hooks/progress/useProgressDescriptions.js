import { useTranslation } from "react-i18next";

import { createProgressDescriptions } from "#domain/progress/descriptions";
import { useFormatters } from "#hooks/locale/useFormatters";

export function useProgressDescriptions() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return createProgressDescriptions({ t, formatDate });
}
