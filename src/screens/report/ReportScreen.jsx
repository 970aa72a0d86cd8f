import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { FirstSyncNotice } from "#blocks/journal/FirstSyncNotice";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ReportFields } from "#blocks/report/ReportFields";
import { ShareReportButton } from "#blocks/report/ShareReportButton";
import { LoadState } from "#components/states/LoadState";
import { DEFAULT_DAY_COUNT } from "#domain/insights/insights";
import { getDateRange } from "#domain/common/periods";
import { selectReportProgress } from "#domain/progress/reportProgress";
import { useActivityNames } from "#hooks/activities/useActivityNames";
import { useToday } from "#hooks/app/useClock";
import { useRegistrations } from "#hooks/journal/useRegistrations";
import { useOwnProgress } from "#hooks/progress/useProgressRecords";
import { combineLoadStates } from "#hooks/query/combineLoadStates";

export function ReportScreen({ route }) {
  const { t } = useTranslation("report");
  const journal = useRegistrations();
  const endDate = useToday();
  const dayCount = route.params?.dayCount ?? DEFAULT_DAY_COUNT;
  const includesProgress = route.params?.includesProgress ?? false;
  const [options, setOptions] = useState({
    ...getDateRange({ endDate, dayCount }),
    includesEntries: false,
    includesProgress,
    includesLessons: includesProgress,
    includesPrivate: false,
  });
  const ownProgress = useOwnProgress();
  const activityNames = useActivityNames();
  const progress = useMemo(
    () => selectReportProgress(ownProgress.data, options, activityNames),
    [ownProgress.data, options, activityNames],
  );
  const { status, retry } = combineLoadStates([journal, ownProgress]);

  return (
    <ScreenLayout
      title={t("title")}
      subtitle={t("subtitle")}
      footer={
        journal.isComplete &&
        status === "ready" && (
          <ShareReportButton
            registrations={journal.data}
            options={options}
            progress={progress}
          />
        )
      }
    >
      <LoadState
        status={status}
        errorMessage={t("journal:readError")}
        onRetry={retry}
      >
        <FirstSyncNotice />
        <ReportFields
          options={options}
          onChange={(changes) => setOptions({ ...options, ...changes })}
        />
      </LoadState>
    </ScreenLayout>
  );
}
