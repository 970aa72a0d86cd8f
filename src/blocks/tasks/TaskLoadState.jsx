import { useTranslation } from "react-i18next";

import { InlineLoadState } from "#components/states/InlineLoadState";

export function TaskLoadState({ rowCount = 3, ...stateProps }) {
  const { t } = useTranslation("tasks");

  return (
    <InlineLoadState
      offlineMessage={t("errors.offline")}
      errorMessage={t("errors.notLoaded")}
      rowCount={rowCount}
      {...stateProps}
    />
  );
}
