import Table from "lucide-react-native/icons/table";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { FirstSyncNotice } from "#blocks/journal/FirstSyncNotice";
import { SheetRow } from "#blocks/settings/SheetRow";
import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { ModalRetainer } from "#components/sheets/AppModal";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { useRegistrations } from "#hooks/journal/useRegistrations";
import { useCsvExport } from "#hooks/transfer/useCsvExport";

function CsvExportSheet({ onClose }) {
  const { t } = useTranslation("transfer");
  const journal = useRegistrations({ includeConflictCopies: true });
  const { shareCsv, isPending, error } = useCsvExport();
  const [includesPrivate, setIncludesPrivate] = useState(false);
  const registrations = journal.data.filter(
    ({ isPrivate }) => includesPrivate || !isPrivate,
  );

  return (
    <BottomSheet isVisible title={t("csv.title")} onClose={onClose}>
      {isPending && <ModalRetainer />}
      <AppText color="secondaryText">{t("csv.contents")}</AppText>
      <LoadState
        status={journal.status}
        errorMessage={t("journal:readError")}
        onRetry={journal.retry}
      >
        <FirstSyncNotice />
        <ListGroup>
          <SwitchRow
            label={t("csv.includePrivate")}
            value={includesPrivate}
            isDisabled={isPending}
            onChange={setIncludesPrivate}
          />
        </ListGroup>
        <Notice message={t("json.warning")} />
        <ErrorNotice error={error} />
        <Button
          label={t("csv.submit", { count: registrations.length })}
          isBusy={isPending}
          isDisabled={!journal.isComplete || registrations.length === 0}
          onPress={() => shareCsv(registrations)}
        />
      </LoadState>
    </BottomSheet>
  );
}

export function CsvExportRow() {
  const { t } = useTranslation("transfer");

  return (
    <SheetRow
      icon={Table}
      label={t("csv.title")}
      description={t("csv.description")}
      renderSheet={(onClose) => <CsvExportSheet onClose={onClose} />}
    />
  );
}
