import FileUp from "lucide-react-native/icons/file-up";
import Smile from "lucide-react-native/icons/smile";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { FirstSyncNotice } from "#blocks/journal/FirstSyncNotice";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { DaylioSharing } from "#blocks/transfer/DaylioSharing";
import { ImportProgress } from "#blocks/transfer/ImportProgress";
import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { LoadState } from "#components/states/LoadState";
import { ImportFileError } from "#domain/transfer/importErrors";
import { useRegistrations } from "#hooks/journal/useRegistrations";

function FileErrorNotice({ error }) {
  const { t } = useTranslation("transfer");

  return error instanceof ImportFileError ? (
    <Notice
      tone="danger"
      message={t(`fileErrors.${error.reason}`, error.values)}
    />
  ) : (
    <ErrorNotice error={error} />
  );
}

/** Picks a file once the journal is complete, which duplicate detection needs. */
export function ImportStart({ mutation, progress }) {
  const { t } = useTranslation("transfer");
  const journal = useRegistrations({ includeConflictCopies: true });
  const controls = (
    <>
      <FileErrorNotice error={mutation.error} />
      <Button
        label={t("start.choose")}
        icon={FileUp}
        isBusy={mutation.isPending}
        isDisabled={!journal.isComplete}
        onPress={() => mutation.mutate()}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t("title")}
      subtitle={t("start.introduction")}
      footer={
        progress === null ? (
          controls
        ) : (
          <ImportProgress label={t("start.reading")} progress={progress} />
        )
      }
    >
      <LoadState
        status={journal.status}
        errorMessage={t("journal:readError")}
        onRetry={journal.retry}
      >
        <FirstSyncNotice />
        <ListGroup>
          <ListRow
            icon={Smile}
            label={t("sources.daylio")}
            description={t("start.daylio")}
          />
          <ListRow
            icon={NotebookPen}
            label={t("sources.tidenote")}
            description={t("start.tidenote")}
          />
        </ListGroup>
        <Notice message={t("start.privacy")} />
        {journal.isComplete && <DaylioSharing registrations={journal.data} />}
      </LoadState>
    </ScreenLayout>
  );
}
