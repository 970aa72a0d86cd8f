import { useNavigation } from "@react-navigation/native";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { DraftNotice } from "#blocks/journal/DraftNotice";
import { DeleteButton } from "#blocks/journal/editor/DeleteButton";
import { RegistrationFields } from "#blocks/journal/editor/RegistrationFields";
import { SaveFooter } from "#blocks/journal/editor/SaveFooter";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { useToast } from "#components/feedback/Toast";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { isNewRegistration } from "#domain/registrationForm";
import { useHasDraftWriteFailed } from "#hooks/app/useDraft";
import { useDraftOriginals } from "#hooks/journal/useRegistrationDrafts";
import { useRegistrationForm } from "#hooks/journal/useRegistrationForm";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

/** Edits `draft`. `isRestored` says that it holds earlier, unsaved input. */
export function RegistrationEditor({ draft, isRestored, onDiscard }) {
  const { t } = useTranslation("journal");
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const [isDiscardSheetVisible, setIsDiscardSheetVisible] = useState(false);
  const { original } = draft;
  const isNew = isNewRegistration(original);
  const hasChanges = useDraftOriginals().some(({ id }) => id === original.id);
  const draftMessage = useHasDraftWriteFailed()
    ? t("draft.inMemory")
    : t("draft.kept");
  const { form, saveMutation, deleteMutation, deleteOriginal } =
    useRegistrationForm({ draft, onFinish: handleFinish });

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (hasChanges) {
          showToast({ message: draftMessage });
        }
      }),
    [navigation, hasChanges, showToast, draftMessage],
  );

  function handleFinish(outcome) {
    closeScreen();
    // Comes last, so that it replaces the toast of "beforeRemove".
    showToast({ message: t(`editor.outcomes.${outcome}`) });
  }

  return (
    <ScreenLayout
      title={isNew ? t("newRegistration") : t("editor.title")}
      footer={<SaveFooter form={form} mutation={saveMutation} />}
    >
      {isRestored && (
        <Notice
          icon={PencilLine}
          message={t("draft.restored")}
          actionLabel={t("draft.discard")}
          onActionPress={() => setIsDiscardSheetVisible(true)}
        />
      )}
      {isNew && !isRestored && <DraftNotice excludedId={original.id} />}
      <RegistrationFields form={form} original={original} />
      {hasChanges && !isRestored && (
        <Button
          label={t("draft.discard")}
          variant="text"
          onPress={() => setIsDiscardSheetVisible(true)}
        />
      )}
      {!isNew && (
        <DeleteButton
          registration={original}
          mutation={deleteMutation}
          onConfirm={deleteOriginal}
        />
      )}
      <ConfirmSheet
        isVisible={isDiscardSheetVisible}
        title={t("draft.discardTitle")}
        message={isNew ? t("draft.discardNew") : t("draft.discardEdit")}
        confirmLabel={t("draft.confirmDiscard")}
        isDestructive
        onConfirm={onDiscard}
        onClose={() => setIsDiscardSheetVisible(false)}
      />
    </ScreenLayout>
  );
}
