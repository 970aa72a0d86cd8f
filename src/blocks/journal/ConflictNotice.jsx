import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ConflictSheet } from "#blocks/journal/ConflictSheet";
import { Notice } from "#components/feedback/Notice";
import { isConflictCopy, isUndeleted } from "#domain/conflicts/conflictCopies";
import { useClientServices } from "#hooks/app/useClientServices";
import { useRecord } from "#hooks/collections/useRecord";
import { spacing } from "#styles/tokens";

function CopyNotice({ copy }) {
  const { t } = useTranslation("journal");
  const { registrations } = useClientServices().collections;
  const { data: original } = useRecord(registrations, copy.conflictOfId);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Notice
        icon={Copy}
        message={original ? t("conflict.notice") : t("conflictCopy")}
        actionLabel={original ? t("conflict.choose") : null}
        onActionPress={() => setIsChoosing(true)}
        style={styles.notice}
      />
      {isChoosing && original ? (
        <ConflictSheet
          original={original}
          copy={copy}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </>
  );
}

/** Explains a conflict copy, or a registration that returned after its deletion. */
export function ConflictNotice({ registration }) {
  const { t } = useTranslation("journal");

  // Both are private, so only their owner sees a notice.
  if (!registration.isPrivate) {
    return null;
  }
  if (isUndeleted(registration)) {
    return <Notice message={t("conflict.undeleted")} style={styles.notice} />;
  }
  return isConflictCopy(registration) ? (
    <CopyNotice key={registration.id} copy={registration} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md, marginHorizontal: spacing.md },
});
