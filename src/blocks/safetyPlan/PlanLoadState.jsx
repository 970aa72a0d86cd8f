import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { Skeleton } from "#components/states/Skeleton";

/** Replaces a plan whose `status` is "loading", "offline" or "error". */
export function PlanLoadState({ status, onRetry }) {
  const { t } = useTranslation("safetyPlan");

  if (status === "error") {
    return (
      <Notice
        tone="danger"
        message={t("errors.notLoaded")}
        actionLabel={t("common:retry")}
        onActionPress={() => onRetry()}
      />
    );
  }
  return status === "offline" ? (
    <Notice message={t("errors:reasons.offline")} />
  ) : (
    <Skeleton rowCount={1} />
  );
}
