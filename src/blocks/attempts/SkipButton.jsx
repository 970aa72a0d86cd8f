import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Button } from "#components/buttons/Button";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { useAttemptForm } from "#hooks/attempts/useAttemptForm";

/** Records "It didn't happen" for the TaskItem `item`, with an optional reason. */
export function SkipButton({ item, plannedAttempt }) {
  const { t } = useTranslation("attempts");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const { form, mutation } = useAttemptForm({
    item,
    status: "skipped",
    plannedAttempt,
    onSaved: closeSheet,
  });

  return (
    <>
      <Button
        label={t("skipped")}
        variant="text"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t("skipped")}
        onClose={closeSheet}
      >
        <AppText>{t("skip.message")}</AppText>
        <FormTextField
          form={form}
          name="outcome"
          label={t("skip.reason")}
          placeholder={t("skip.placeholder")}
          hint={item.assignedBy && t("skip.shared")}
          multiline
        />
        <SubmitButton
          form={form}
          mutation={mutation}
          label={t("common:save")}
        />
      </BottomSheet>
    </>
  );
}
