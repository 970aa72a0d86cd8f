import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RegistrationContent } from "#blocks/journal/RegistrationContent";
import { ClientRecord } from "#blocks/references/ClientRecord";
import { MissingReference } from "#blocks/references/MissingReference";
import { ReferenceFrame } from "#blocks/references/ReferenceFrame";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { getRegistrationDate } from "#domain/journal/registration";
import { useFormatters } from "#hooks/locale/useFormatters";

function RegistrationQuote({ registration, style }) {
  const { t } = useTranslation("chat");
  const { formatDay, formatShortDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { text, mood, isPrivate } = registration;
  const date = getRegistrationDate(registration);
  const typeLabel = isPrivate
    ? t("journal:private")
    : t("references.types.registration");

  return (
    <>
      <ReferenceFrame
        icon={NotebookPen}
        label={`${typeLabel} · ${formatShortDay(date)}`}
        text={text || t("common:moodOutOfTen", { mood })}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <BottomSheet
          isVisible
          title={formatDay(date)}
          onClose={() => setIsOpen(false)}
        >
          <RegistrationContent registration={registration} />
        </BottomSheet>
      )}
    </>
  );
}

export function RegistrationReference({ clientId, id, style }) {
  return (
    <ClientRecord clientId={clientId} collectionName="registrations" id={id}>
      {({ data, status }) =>
        data ? (
          <RegistrationQuote registration={data} style={style} />
        ) : (
          <MissingReference type="registration" status={status} style={style} />
        )
      }
    </ClientRecord>
  );
}
