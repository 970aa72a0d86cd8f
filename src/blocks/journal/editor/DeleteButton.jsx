import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OfflineUnshareNotice } from "#blocks/journal/editor/OfflineUnshareNotice";
import { Button } from "#components/buttons/Button";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";

export function DeleteButton({ registration, mutation, onConfirm }) {
  const { t } = useTranslation("journal");
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        label={t("delete.action")}
        variant="dangerText"
        icon={Trash}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible && !mutation.isSuccess}
        title={t("delete.title")}
        message={t("delete.message")}
        confirmLabel={t("common:delete")}
        isDestructive
        isBusy={mutation.isPending}
        error={mutation.isError && t("delete.error")}
        onConfirm={onConfirm}
        onClose={() => setIsSheetVisible(false)}
      >
        <OfflineUnshareNotice registration={registration} />
      </ConfirmSheet>
    </>
  );
}
