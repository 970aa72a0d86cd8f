import Check from "lucide-react-native/icons/check";
import FileText from "lucide-react-native/icons/file-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { useShareTreatmentRecord } from "#hooks/discharge/useShareTreatmentRecord";
import { themes } from "#styles/themes";

/** It is open while mounted, so the private notes switch resets for each record. */
function TreatmentRecordSheet({ connection, onShared, onClose }) {
  const { t } = useTranslation("discharge");
  const [includesPrivateNotes, setIncludesPrivateNotes] = useState(false);
  const shareMutation = useShareTreatmentRecord(connection, {
    includesPrivateNotes,
    colors: themes.light.colors,
    onShared,
  });

  return (
    <MutationSheet
      isVisible
      mutation={shareMutation}
      title={t("record.title")}
      message={t("record.message")}
      confirmLabel={t("record.share")}
      onClose={onClose}
    >
      <ListGroup>
        <SwitchRow
          label={t("record.privateNotes")}
          description={t("record.privateNotesHint")}
          value={includesPrivateNotes}
          isDisabled={shareMutation.isPending}
          onChange={setIncludesPrivateNotes}
        />
      </ListGroup>
    </MutationSheet>
  );
}

/** A row of a ListGroup that shares the treatment record of an active `connection`. */
export function TreatmentRecordRow({ connection, description }) {
  const { t } = useTranslation("discharge");
  const [isOpen, setIsOpen] = useState(false);
  const [isShared, setIsShared] = useState(false);

  return (
    <>
      <ListRow
        icon={isShared ? Check : FileText}
        label={t("record.title")}
        description={isShared ? t("record.created") : description}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TreatmentRecordSheet
          connection={connection}
          onShared={() => setIsShared(true)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
