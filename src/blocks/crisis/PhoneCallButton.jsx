import { openURL } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CallButton } from "#components/buttons/CallButton";
import { CallLink } from "#components/buttons/CallLink";
import { Notice } from "#components/feedback/Notice";
import { createTelUrl } from "#domain/crisis/phoneNumber";
import { useReportError } from "#hooks/app/useReportError";
import { useCrisisCountry } from "#hooks/crisis/useCrisisCountry";

/**
 * A CallButton that opens the dialer, or says why it cannot. `countryCode` is
 * the number's country, by default the user's. `isCompact` renders a CallLink.
 */
export function PhoneCallButton({
  phoneNumber,
  countryCode,
  isCompact = false,
  ...buttonProps
}) {
  const reportError = useReportError();
  const { t } = useTranslation("crisis");
  const { dialingCountry, timeZoneCountry } = useCrisisCountry();
  const [failedNumber, setFailedNumber] = useState(null);
  const isAbroad =
    Boolean(countryCode && timeZoneCountry) && countryCode !== timeZoneCountry;
  const url = createTelUrl(phoneNumber, countryCode ?? dialingCountry, {
    isAbroad,
  });
  const Control = isCompact ? CallLink : CallButton;

  function handlePress() {
    if (!url) {
      setFailedNumber(phoneNumber);
      return;
    }
    openURL(url).catch((error) => {
      reportError("system.openUrl", error);
      setFailedNumber(phoneNumber);
    });
  }

  return (
    <>
      <Control
        phoneNumber={phoneNumber}
        onPress={handlePress}
        {...buttonProps}
      />
      {failedNumber === phoneNumber && (
        <Notice
          message={url ? t("cannotCall", { phoneNumber }) : t("cannotDial")}
        />
      )}
    </>
  );
}
