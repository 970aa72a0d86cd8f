import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NewPasswordField } from "#blocks/account/NewPasswordField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Notice } from "#components/feedback/Notice";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { newPasswordFormSchema } from "#domain/account/account";
import { getErrorCode } from "#domain/common/errors";
import { useAccountState } from "#hooks/account/useAccount";
import {
  useHasPassword,
  useSecurityMutation,
} from "#hooks/account/useSecurity";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

/** Says that a code sign-in dropped an unverified password, and offers to set one. */
export function RemovedPasswordNotice() {
  const { t } = useTranslation("account");
  const { isPasswordRemoved } = useAccountState();
  const hasPassword = useHasPassword();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const setPasswordMutation = useSecurityMutation("setPassword", {
    onSuccess: closeSheet,
  });
  const form = useSchemaForm({
    schema: newPasswordFormSchema,
    defaultValues: { newPassword: "" },
    onSubmit: (values) => setPasswordMutation.mutate(values),
  });

  if (!isPasswordRemoved || hasPassword) {
    return null;
  }
  if (setPasswordMutation.isSuccess) {
    return <Notice tone="success" message={t("passwordChange.saved")} />;
  }
  if (getErrorCode(setPasswordMutation.error) === "recent-sign-in-required") {
    return <Notice tone="danger" message={t("removedPassword.expired")} />;
  }
  return (
    <>
      <Notice
        icon={KeyRound}
        title={t("removedPassword.title")}
        message={t("removedPassword.message")}
        actionLabel={t("passwordChange.titles.set")}
        onActionPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t("passwordChange.titles.set")}
        onClose={closeSheet}
      >
        <NewPasswordField form={form} name="newPassword" autoFocus />
        <SubmitButton
          form={form}
          mutation={setPasswordMutation}
          label={t("passwordChange.save")}
        />
      </BottomSheet>
    </>
  );
}
