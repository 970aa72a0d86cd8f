import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Notice } from "#components/feedback/Notice";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { usePlanSharing } from "#hooks/safetyPlan/usePlanSharing";

function SharingSwitch({ connection: { therapistId, therapistName: name } }) {
  const { t } = useTranslation("safetyPlan");
  const { isShared, unsharedCount, mutation, ...sharing } =
    usePlanSharing(therapistId);

  return (
    <>
      <ListGroup>
        <SwitchRow
          label={t("sharing.label", { name })}
          description={
            sharing.isEmpty ? t("sharing.empty") : t("sharing.description")
          }
          value={isShared}
          isDisabled={sharing.isEmpty || mutation.isPending}
          onChange={mutation.mutate}
        />
      </ListGroup>
      <ErrorNotice error={mutation.error} />
      {sharing.isUnsharePending && (
        <Notice
          tone="accent"
          icon={Eye}
          message={t("sharing.pendingUnshare", { name })}
        />
      )}
      {isShared && sharing.hasDelayedChanges && !sharing.isUnsharePending && (
        <Notice message={t("sharing.pendingChanges", { name })} />
      )}
      {isShared && unsharedCount > 0 && (
        <Notice
          message={t("sharing.partial", { count: unsharedCount })}
          actionLabel={t("sharing.shareAll")}
          onActionPress={() => mutation.mutate(true)}
        />
      )}
    </>
  );
}

export function PlanSharing() {
  const { t } = useTranslation("safetyPlan");
  const { data: connection, status } = useActiveConnection();

  if (connection) {
    return <SharingSwitch connection={connection} />;
  }
  return (
    status === "ready" && <Notice icon={Lock} message={t("sharing.private")} />
  );
}
