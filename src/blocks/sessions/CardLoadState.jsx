import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { Skeleton } from "#components/states/Skeleton";

/** Replaces the card named `title` until its `status` is "ready". */
export function CardLoadState({ title, status, retry }) {
  const { t } = useTranslation("sessions");

  if (status === "loading") {
    return <Skeleton rowCount={1} />;
  }
  if (status === "offline") {
    return <Notice icon={CloudOff} title={title} message={t("load.offline")} />;
  }
  return (
    <Notice
      tone="danger"
      title={title}
      message={t("load.failed")}
      actionLabel={t("common:retry")}
      onActionPress={retry}
    />
  );
}
