import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { OWN_NUMBER_NAMES } from "#domain/crisis/phoneNumber";
import { useDeviceSettings } from "#hooks/app/useSettings";
import { useOwnNumber } from "#hooks/crisis/useOwnNumber";

/**
 * Asks which number to keep when one that was entered while signed out differs
 * from the account's. Closing it postpones the question to the next launch.
 */
export function NumberConflictSheet() {
  const { t } = useTranslation("crisis");
  const [device] = useDeviceSettings();
  const name = OWN_NUMBER_NAMES.find((numberName) => device[numberName]);
  const { phoneNumber, conflictingNumber, savePhoneNumber } =
    useOwnNumber(name);
  const saveMutation = useMutation({ mutationFn: savePhoneNumber });
  const [isPostponed, setIsPostponed] = useState(false);

  if (!conflictingNumber || isPostponed) {
    return null;
  }
  return (
    <BottomSheet
      isVisible
      title={t(`numbers.${name}.label`)}
      onClose={() => setIsPostponed(true)}
    >
      <AppText color="secondaryText">
        {t("conflict.message", { phoneNumber, conflictingNumber })}
      </AppText>
      <ErrorNotice error={saveMutation.error} />
      <Stack gap="sm">
        <Button
          label={t("conflict.replace", { conflictingNumber })}
          onPress={() => saveMutation.mutate(conflictingNumber)}
        />
        <Button
          label={t("conflict.keep", { phoneNumber })}
          variant="secondary"
          onPress={() => saveMutation.mutate(phoneNumber)}
        />
      </Stack>
    </BottomSheet>
  );
}
