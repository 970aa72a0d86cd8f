import { compact } from "es-toolkit";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AttemptRow } from "#blocks/attempts/AttemptRow";
import { ClientRecord } from "#blocks/references/ClientRecord";
import { MissingReference } from "#blocks/references/MissingReference";
import { ReferenceFrame } from "#blocks/references/ReferenceFrame";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { listAttempts } from "#domain/attempts/results";
import { useDescribeRatings } from "#hooks/attempts/useDescribeRatings";
import { useFormatters } from "#hooks/locale/useFormatters";

function AttemptQuote({ attempt, style }) {
  const { t } = useTranslation("chat");
  const { formatShortDay } = useFormatters();
  const describeRatings = useDescribeRatings();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("references.types.attempt");
  const statusText =
    attempt.status === "skipped"
      ? t("attempts:skipped")
      : t("tasks:groups.done");
  const texts = compact([describeRatings(attempt), attempt.outcome]);

  return (
    <>
      <ReferenceFrame
        icon={ListChecks}
        label={`${title} · ${formatShortDay(attempt.date)}`}
        text={texts.join(" · ") || statusText}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <BottomSheet isVisible title={title} onClose={() => setIsOpen(false)}>
          <AttemptRow attempt={attempt} />
        </BottomSheet>
      )}
    </>
  );
}

export function AttemptReference({ clientId, occurrenceId, id, style }) {
  function renderOccurrence({ data, status }) {
    const attempt = listAttempts(compact([data])).find(
      (candidate) => candidate.id === id,
    );
    return attempt ? (
      <AttemptQuote attempt={attempt} style={style} />
    ) : (
      <MissingReference type="attempt" status={status} style={style} />
    );
  }

  return (
    <ClientRecord
      clientId={clientId}
      collectionName="taskOccurrences"
      id={occurrenceId}
    >
      {renderOccurrence}
    </ClientRecord>
  );
}
