import { useTranslation } from "react-i18next";

import { InlineLoadState } from "#components/states/InlineLoadState";

export function PlanLoadState(stateProps) {
  const { t } = useTranslation("safetyPlan");

  return (
    <InlineLoadState errorMessage={t("errors.notLoaded")} {...stateProps} />
  );
}
