import { openURL } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CallButton } from "#components/buttons/CallButton";
import { Notice } from "#components/feedback/Notice";
import { createTelUrl } from "#domain/phoneNumber";

/** A CallButton that dials, and says so if the device cannot. */
export function PhoneCallButton({ phoneNumber, ...buttonProps }) {
  const { t } = useTranslation("crisis");
  const [hasFailed, setHasFailed] = useState(false);

  function handlePress() {
    openURL(createTelUrl(phoneNumber)).catch(() => setHasFailed(true));
  }

  return (
    <>
      <CallButton
        phoneNumber={phoneNumber}
        onPress={handlePress}
        {...buttonProps}
      />
      {hasFailed && <Notice message={t("cannotCall", { phoneNumber })} />}
    </>
  );
}
