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
import { useUserServices } from "#hooks/app/useUserServices";
import { useJsonExport } from "#hooks/export/useJsonExport";

function ExportControls({ write, share, progress, onCancel }) {
  const { t } = useTranslation("settings");
  const count = progress.recordCount;

  if (write.isPending) {
    return (
      <Stack gap="sm">
        <ProgressBar progress={progress.fraction} label={t("export.title")} />
        <AppText variant="bodySmall" color="secondaryText">
          {t("export.progress", { count })}
        </AppText>
        <Button label={t("common:cancel")} variant="text" onPress={onCancel} />
      </Stack>
    );
  }
  if (write.isSuccess) {
    return (
      <>
        <Notice tone="success" message={t("export.ready", { count })} />
        <ErrorNotice error={share.error} />
        {share.isPending && <ModalRetainer />}
        <Button
          label={t("export.share")}
          isBusy={share.isPending}
          onPress={() => share.mutate(write.data)}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={write.error} />
      <Button label={t("export.start")} onPress={() => write.mutate()} />
    </>
  );
}

function JsonExportSheet({ onClose }) {
  const { t } = useTranslation("settings");
  const { role } = useUserServices();
  const exportState = useJsonExport();

  return (
    <BottomSheet isVisible title={t("export.title")} onClose={onClose}>
      <AppText color="secondaryText">{t(`export.contents.${role}`)}</AppText>
      <Notice message={t("export.warning")} />
      <ExportControls {...exportState} onCancel={onClose} />
    </BottomSheet>
  );
}

export function JsonExportRow() {
  const { t } = useTranslation("settings");

  return (
    <SheetRow
      icon={Download}
      label={t("export.title")}
      description={t("export.description")}
      renderSheet={(onClose) => <JsonExportSheet onClose={onClose} />}
    />
  );
}
