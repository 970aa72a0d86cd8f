import { useState } from "react";
import { useTranslation } from "react-i18next";

import { JournalLoadGate } from "#blocks/insights/JournalLoadGate";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { ReportFields } from "#blocks/report/ReportFields";
import { ShareReportButton } from "#blocks/report/ShareReportButton";
import { DEFAULT_DAY_COUNT } from "#domain/insights";
import { getDateRange } from "#domain/periods";
import { useToday } from "#hooks/app/useClock";
import { useRegistrations } from "#hooks/journal/useRegistrations";

export function ReportScreen({ route }) {
  const { t } = useTranslation("report");
  const journal = useRegistrations();
  const endDate = useToday();
  const dayCount = route.params?.dayCount ?? DEFAULT_DAY_COUNT;
  const [options, setOptions] = useState({
    ...getDateRange({ endDate, dayCount }),
    includesEntries: false,
    includesPrivate: false,
  });

  return (
    <ScreenLayout
      title={t("title")}
      subtitle={t("subtitle")}
      footer={
        journal.isComplete && (
          <ShareReportButton
            registrations={journal.registrations}
            options={options}
          />
        )
      }
    >
      <JournalLoadGate journal={journal}>
        <ReportFields
          options={options}
          onChange={(changes) => setOptions({ ...options, ...changes })}
        />
      </JournalLoadGate>
    </ScreenLayout>
  );
}
