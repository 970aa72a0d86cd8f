import { useTranslation } from "react-i18next";

import { isConflictCopy, isUndeleted } from "#domain/conflicts/conflictCopies";

/** Returns `describeConflict(record)`, which gives null if no merge has marked it. */
export function useDescribeConflict() {
  const { t } = useTranslation("common");

  return function describeConflict(record) {
    if (isUndeleted(record)) {
      return t("conflict.undeleted");
    }
    return isConflictCopy(record) ? t("conflict.copy") : null;
  };
}
