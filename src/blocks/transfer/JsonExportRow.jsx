import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { SheetRow } from "#blocks/settings/SheetRow";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { ProgressBar } from "#components/feedback/ProgressBar";
import { ModalRetainer } from "#components/sheets/AppModal";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useJsonExport } from "#hooks/transfer/useJsonExport";

function ExportControls({ exportMutation, shareMutation, progress, onCancel }) {
  const { t } = useTranslation("transfer");
  const count = progress.recordCount;

  if (exportMutation.isPending) {
    return (
      <Stack gap="sm">
        <ProgressBar progress={progress.fraction} label={t("json.title")} />
        <AppText variant="bodySmall" color="secondaryText">
          {t("json.progress", { count })}
        </AppText>
        <Button label={t("common:cancel")} variant="text" onPress={onCancel} />
      </Stack>
    );
  }
  if (exportMutation.isSuccess) {
    const { uri, isComplete } = exportMutation.data;
    return (
      <>
        {isComplete ? (
          <Notice tone="success" message={t("json.ready", { count })} />
        ) : (
          <Notice
            tone="accent"
            title={t("json.ready", { count })}
            message={t("json.incomplete")}
          />
        )}
        <ErrorNotice error={shareMutation.error} />
        {shareMutation.isPending && <ModalRetainer />}
        <Button
          label={t("json.share")}
          isBusy={shareMutation.isPending}
          onPress={() => shareMutation.mutate(uri)}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={exportMutation.error} />
      <Button label={t("json.start")} onPress={() => exportMutation.mutate()} />
    </>
  );
}

function JsonExportSheet({ onClose }) {
  const { t } = useTranslation("transfer");
  const { role } = useCurrentUser();
  const exportState = useJsonExport();

  return (
    <BottomSheet isVisible title={t("json.title")} onClose={onClose}>
      <AppText color="secondaryText">{t(`json.contents.${role}`)}</AppText>
      <Notice message={t("json.warning")} />
      <ExportControls {...exportState} onCancel={onClose} />
    </BottomSheet>
  );
}

export function JsonExportRow() {
  const { t } = useTranslation("transfer");

  return (
    <SheetRow
      icon={Download}
      label={t("json.title")}
      description={t("json.description")}
      renderSheet={(onClose) => <JsonExportSheet onClose={onClose} />}
    />
  );
}
