import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Notice } from "#components/feedback/Notice";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { partitionDaylioImport } from "#domain/transfer/daylio/importedRegistrations";
import { useSetDaylioPrivacy } from "#hooks/transfer/useImport";

function PrivacySheet({ isPrivate, onClose, children, ...sheetProps }) {
  const mutation = useSetDaylioPrivacy();

  return (
    <ConfirmSheet
      isVisible
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate(isPrivate, { onSuccess: onClose })}
      onClose={onClose}
      {...sheetProps}
    >
      {children}
      <ErrorNotice error={mutation.error} />
    </ConfirmSheet>
  );
}

/** Shares, or makes private, those of the whole journal's `registrations` that came from Daylio. */
export function DaylioSharing({ registrations }) {
  const { t } = useTranslation("transfer");
  const [openSheet, setOpenSheet] = useState(null);
  const { count, shared, shareable, withheld } = useMemo(
    () => partitionDaylioImport(registrations),
    [registrations],
  );
  const closeSheet = () => setOpenSheet(null);

  if (shared.length + shareable.length === 0) {
    return null;
  }
  return (
    <>
      <ListGroup
        title={t("imported.title")}
        footer={t("imported.status", { count, sharedCount: shared.length })}
      >
        {shareable.length > 0 && (
          <ListRow
            icon={Users}
            label={t("sharing.label")}
            onPress={() => setOpenSheet("share")}
          />
        )}
        {shared.length > 0 && (
          <ListRow
            icon={Lock}
            label={t("imported.makePrivate")}
            onPress={() => setOpenSheet("private")}
          />
        )}
      </ListGroup>
      {openSheet === "share" && (
        <PrivacySheet
          isPrivate={false}
          title={t("imported.shareTitle")}
          message={t("sharing.shared.daylio")}
          confirmLabel={t("imported.share", { count: shareable.length })}
          onClose={closeSheet}
        >
          {withheld.length > 0 && (
            <Notice
              message={t("imported.withheld", { count: withheld.length })}
            />
          )}
        </PrivacySheet>
      )}
      {openSheet === "private" && (
        <PrivacySheet
          isPrivate
          title={t("imported.privateTitle")}
          message={t("imported.privateMessage")}
          confirmLabel={t("imported.unshare", { count: shared.length })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
