import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Button } from "#components/buttons/Button";
import { useNotesFile } from "#hooks/sessionNotes/useNotesFile";
import { useShareNotes } from "#hooks/sessionNotes/useShareNotes";

export function ShareNotesButton({ session, connection }) {
  const { t } = useTranslation("sessionNotes");
  const file = useNotesFile({ session, connection });
  const { mutate, isPending, error } = useShareNotes(connection.id);

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon={Share}
        label={t("file.share")}
        isBusy={isPending}
        isDisabled={!file}
        onPress={() => mutate(file)}
      />
    </>
  );
}
