import { useNavigation, useRoute } from "@react-navigation/native";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { DraftNotice } from "#blocks/journal/DraftNotice";
import { DeleteButton } from "#blocks/journal/editor/DeleteButton";
import { RegistrationFields } from "#blocks/journal/editor/RegistrationFields";
import { SaveFooter } from "#blocks/journal/editor/SaveFooter";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { AgendaSwitch } from "#blocks/sessionRoom/AgendaSwitch";
import { SharedCompletionNotice } from "#blocks/tasks/SharedCompletionNotice";
import { useLinkedTask } from "#blocks/tasks/useLinkedTask";
import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { useToast } from "#components/feedback/Toast";
import { ConfirmSheet } from "#components/sheets/ConfirmSheet";
import { isNewRegistration } from "#domain/journal/registrationForm";
import { useHasDraftWriteFailed } from "#hooks/drafts/useDraft";
import { useDraftOriginals } from "#hooks/journal/useRegistrationDrafts";
import { useRegistrationForm } from "#hooks/journal/useRegistrationForm";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

/** Edits the registration `original`. `isRestored` is true if it had a draft. */
export function RegistrationEditor({
  original,
  isRestored,
  opensThoughtRecord,
  onDiscard,
}) {
  const { t } = useTranslation("journal");
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const linkedTask = useRoute().params?.linkedTask;
  const completeLinkedTask = useLinkedTask();
  const [isDiscardSheetVisible, setIsDiscardSheetVisible] = useState(false);
  const isNew = isNewRegistration(original);
  const hasChanges = useDraftOriginals().some(({ id }) => id === original.id);
  const draftMessage = useHasDraftWriteFailed()
    ? t("draft.inMemory")
    : t("draft.kept");
  const { form, saveMutation, deleteMutation, deleteOriginal } =
    useRegistrationForm({ original, onFinish: handleFinish });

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
    if (outcome === "saved") {
      completeLinkedTask?.();
    }
    closeScreen();
    // Called last, so that it replaces the toast of "beforeRemove".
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
      <RegistrationFields
        form={form}
        original={original}
        opensThoughtRecord={opensThoughtRecord}
      />
      {linkedTask && (
        <form.Subscribe selector={({ values }) => values.isPrivate}>
          {(isPrivate) =>
            isPrivate && <SharedCompletionNotice taskId={linkedTask.id} />
          }
        </form.Subscribe>
      )}
      {!isNew && <AgendaSwitch registration={original} />}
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
