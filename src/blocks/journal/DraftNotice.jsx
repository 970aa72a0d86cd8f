import PencilLine from "lucide-react-native/icons/pencil-line";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { getRegistrationDate, getRegistrationTime } from "#domain/registration";
import { isNewRegistration } from "#domain/registrationForm";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";
import { useDraftOriginals } from "#hooks/journal/useRegistrationDrafts";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Offers the newest draft other than that of `excludedId`, if there is one. */
export function DraftNotice({ excludedId }) {
  const { t } = useTranslation("journal");
  const { formatShortDay, formatTime } = useFormatters();
  const { openRegistration } = useOpenRegistrationEditor();
  const [original, ...olderOriginals] = useDraftOriginals().filter(
    ({ id }) => id !== excludedId,
  );

  if (!original) {
    return null;
  }
  const day = formatShortDay(getRegistrationDate(original));
  const timestamp = `${day}, ${formatTime(getRegistrationTime(original))}`;
  const count = olderOriginals.length;

  return (
    <Notice
      icon={PencilLine}
      title={isNewRegistration(original) ? t("draft.new") : t("draft.edit")}
      message={
        count > 0 ? t("draft.withOlder", { timestamp, count }) : timestamp
      }
      actionLabel={t("draft.continue")}
      onActionPress={() => openRegistration(original)}
    />
  );
}
