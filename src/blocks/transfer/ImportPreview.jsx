import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { CustomMoodFields } from "#blocks/transfer/CustomMoodFields";
import { ImportProgress } from "#blocks/transfer/ImportProgress";
import { ImportResult } from "#blocks/transfer/ImportResult";
import { ImportSummary } from "#blocks/transfer/ImportSummary";
import { RowErrorList } from "#blocks/transfer/RowErrorList";
import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { AppText } from "#components/texts/AppText";
import { useImportPreview } from "#hooks/transfer/useImport";

function PreviewFooter({
  candidates,
  upgradeCount,
  hasAllMoods,
  mutation,
  progress,
}) {
  const { t } = useTranslation("transfer");

  if (mutation.isPending) {
    return <ImportProgress label={t("preview.saving")} progress={progress} />;
  }
  return (
    <>
      {mutation.isError && (
        <Notice tone="danger" message={t("preview.failed")} />
      )}
      {!hasAllMoods && (
        <AppText variant="bodySmall" color="secondaryText" align="center">
          {t("moods.required")}
        </AppText>
      )}
      <Button
        label={
          candidates.length > 0
            ? t("preview.submit", { count: candidates.length })
            : t("preview.upgrade", { count: upgradeCount })
        }
        isDisabled={!hasAllMoods}
        onPress={() => mutation.mutate()}
      />
    </>
  );
}

/** Shows what `file` would add, and imports it. */
export function ImportPreview({ file, onChooseAnother }) {
  const { t } = useTranslation("transfer");
  const preview = useImportPreview(file);
  const { candidates, upgradeCount, isShared, mutation } = preview;
  const hasCandidates = candidates.length > 0;

  if (mutation.isSuccess) {
    return (
      <ImportResult
        count={candidates.length}
        upgradeCount={upgradeCount}
        isShared={isShared}
      />
    );
  }
  return (
    <ScreenLayout
      title={t("title")}
      footer={
        (hasCandidates || upgradeCount > 0) && <PreviewFooter {...preview} />
      }
    >
      <ImportSummary
        file={file}
        candidates={candidates}
        upgradeCount={upgradeCount}
      />
      {file.rowErrors.length > 0 && <RowErrorList rowErrors={file.rowErrors} />}
      <CustomMoodFields
        customMoods={preview.customMoods}
        moodsByLabel={preview.moodsByLabel}
        isDisabled={mutation.isPending}
        onChange={preview.setMood}
      />
      {hasCandidates && (
        <ListGroup>
          <SwitchRow
            label={
              file.sourceName === "tidenote"
                ? t("sharing.keepMarks")
                : t("sharing.label")
            }
            description={
              isShared
                ? t(`sharing.shared.${file.sourceName}`)
                : t("sharing.private")
            }
            value={isShared}
            isDisabled={mutation.isPending}
            onChange={preview.setIsShared}
          />
        </ListGroup>
      )}
      <Button
        label={t("preview.chooseAnother")}
        variant="text"
        isDisabled={mutation.isPending}
        onPress={onChooseAnother}
      />
    </ScreenLayout>
  );
}
