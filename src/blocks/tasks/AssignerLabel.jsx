import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";

import { Badge } from "#components/labels/Badge";
import { AppText } from "#components/texts/AppText";
import { useAssigner } from "#hooks/tasks/useTasks";

/** Tells the client who assigned `task`, and whether they see its progress. */
export function AssignerLabel({ task }) {
  const { t } = useTranslation("tasks");
  const assigner = useAssigner(task);
  const name = assigner.name ?? t("assigner.unknownName");

  return (
    <>
      <Badge tone="accent" icon={HeartHandshake} label={t("assigner.badge")} />
      <AppText variant="caption" color="secondaryText">
        {assigner.isConnected
          ? t("assigner.seesProgress", { name })
          : t("assigner.disconnected", { name })}
      </AppText>
    </>
  );
}
