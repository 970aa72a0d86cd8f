import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { toDeviceDate } from "#domain/common/calendar";
import { createId } from "#domain/common/ids";
import { renderTreatmentRecord } from "#domain/discharge/renderTreatmentRecord";
import { useAppServices } from "#hooks/app/useAppServices";
import { useUserServices } from "#hooks/app/useUserServices";
import { useDescribeRatings } from "#hooks/attempts/useDescribeRatings";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useHomeworkLabels } from "#hooks/tasks/useHomeworkLabels";
import { useShareFile } from "#hooks/transfer/useShareFile";
import { fetchTreatmentRecord } from "#services/discharge/fetchTreatmentRecord";
import { printReport } from "#services/report/printReport";

/** Returns the mutation that shares the treatment record of `connection` as a PDF. */
export function useShareTreatmentRecord(
  connection,
  { includesPrivateNotes, colors, onShared },
) {
  const { t, i18n } = useTranslation("discharge");
  const { adapters } = useAppServices();
  const services = useUserServices();
  const shareFile = useShareFile();
  const context = {
    t,
    language: i18n.language,
    colors,
    describeRatings: useDescribeRatings(),
    ...useFormatters(),
    ...useHomeworkLabels(),
  };

  async function shareRecord() {
    const record = await fetchTreatmentRecord(services, connection, {
      includesPrivateNotes,
    });
    const now = adapters.clock.getInstant();
    const uri = await printReport(adapters, {
      html: renderTreatmentRecord(
        { ...record, connection },
        { ...context, now },
      ),
      // Two clients' records of one day have the same `fileName`.
      directoryName: createId(),
      fileName: t("record.fileName", { date: toDeviceDate(now) }),
    });
    services.connectionFiles.addFile(connection.id, uri);
    if (await shareFile(uri, "application/pdf")) {
      onShared();
    }
  }

  return useMutation({ mutationFn: shareRecord });
}
