import truncate from "es-toolkit/compat/truncate";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { ListRow } from "#components/lists/ListRow";
import { BottomSheet } from "#components/sheets/BottomSheet";
import {
  getRegistrationDate,
  getRegistrationTime,
} from "#domain/journal/registration";
import { isNewRegistration } from "#domain/journal/registrationForm";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";
import {
  useDraftOriginals,
  useRegistrationDraft,
} from "#hooks/journal/useRegistrationDrafts";
import { useFormatters } from "#hooks/locale/useFormatters";

const EXCERPT_LENGTH = 80;

function useDraftLabels() {
  const { t } = useTranslation("journal");
  const { formatShortDay, formatTime } = useFormatters();
  return {
    getTitle: (original) =>
      isNewRegistration(original) ? t("draft.new") : t("draft.edit"),
    formatTimestamp: (original) =>
      `${formatShortDay(getRegistrationDate(original))}, ${formatTime(getRegistrationTime(original))}`,
  };
}

function DraftRow({ original, onPress }) {
  const { getTitle, formatTimestamp } = useDraftLabels();
  const draft = useRegistrationDraft(original.id);
  const text = draft?.values.text.trim().replace(/\s+/g, " ");

  return (
    <ListRow
      icon={PencilLine}
      label={
        text
          ? truncate(text, { length: EXCERPT_LENGTH, omission: "…" })
          : getTitle(original)
      }
      description={formatTimestamp(original)}
      onPress={() => onPress(original)}
    />
  );
}

function DraftChoice({ originals, onOpen }) {
  const { t } = useTranslation("journal");
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handlePress(original) {
    setIsSheetVisible(false);
    onOpen(original);
  }

  return (
    <>
      <Notice
        icon={PencilLine}
        title={t("draft.several", { draftCount: originals.length })}
        actionLabel={t("draft.choose")}
        onActionPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <BottomSheet
          isVisible
          title={t("draft.listTitle")}
          onClose={() => setIsSheetVisible(false)}
        >
          {originals.map((original) => (
            <DraftRow
              key={original.id}
              original={original}
              onPress={handlePress}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}

/** Offers every draft other than that of `excludedId`. */
export function DraftNotice({ excludedId }) {
  const { t } = useTranslation("journal");
  const { getTitle, formatTimestamp } = useDraftLabels();
  const { openRegistration } = useOpenRegistrationEditor();
  const originals = useDraftOriginals().filter(({ id }) => id !== excludedId);
  const [original] = originals;

  if (!original) {
    return null;
  }
  if (originals.length > 1) {
    return <DraftChoice originals={originals} onOpen={openRegistration} />;
  }
  return (
    <Notice
      icon={PencilLine}
      title={getTitle(original)}
      message={formatTimestamp(original)}
      actionLabel={t("draft.continue")}
      onActionPress={() => openRegistration(original)}
    />
  );
}
