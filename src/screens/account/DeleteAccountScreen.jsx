import { useTranslation } from "react-i18next";

import { DeletionSummary } from "#blocks/account/DeletionSummary";
import { IdentityProofForm } from "#blocks/account/IdentityProofForm";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { JsonExportRow } from "#blocks/transfer/JsonExportRow";
import { useToast } from "#components/feedback/Toast";
import { ListGroup } from "#components/lists/ListGroup";
import { useSecurityMutation } from "#hooks/account/useSecurity";

export function DeleteAccountScreen() {
  const { t } = useTranslation("account");
  const showToast = useToast();
  const deleteMutation = useSecurityMutation("deleteAccount", {
    onSuccess: () => showToast({ message: t("deletion.done") }),
  });

  return (
    <ScreenLayout title={t("deletion.title")} subtitle={t("deletion.subtitle")}>
      <DeletionSummary />
      <ListGroup>
        <JsonExportRow />
      </ListGroup>
      <IdentityProofForm
        mutation={deleteMutation}
        label={t("deletion.confirm")}
        variant="danger"
      />
    </ScreenLayout>
  );
}
