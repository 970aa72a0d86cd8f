import { useTranslation } from "react-i18next";

import { CrisisCountryRow } from "#blocks/crisis/CrisisCountryRow";
import { OwnNumberButton } from "#blocks/crisis/OwnNumberButton";
import { PhoneCallButton } from "#blocks/crisis/PhoneCallButton";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { AppText } from "#components/texts/AppText";
import { CRISIS_NUMBERS } from "#constants/crisisLines";
import { useCrisisSettings } from "#hooks/crisis/useCrisisSettings";

function NationalNumbers({ numbers }) {
  const { t } = useTranslation("crisis");
  return (
    <>
      {numbers.lines.map(({ name, phone }) => (
        <PhoneCallButton
          key={phone}
          title={t("call", { name })}
          description={t("crisisLineDescription")}
          phoneNumber={phone}
        />
      ))}
      <PhoneCallButton
        title={t("callEmergency")}
        description={t("emergencyDescription")}
        phoneNumber={numbers.emergency}
        variant="danger"
      />
    </>
  );
}

export function CrisisHelp() {
  const { t } = useTranslation("crisis");
  const numbers = CRISIS_NUMBERS[useCrisisSettings().country];

  return (
    <Stack>
      <AppText>{t("guidance")}</AppText>
      {numbers ? (
        <NationalNumbers numbers={numbers} />
      ) : (
        <>
          <Notice message={t("unlisted")} />
          <OwnNumberButton name="customCrisisPhone" variant="primary" />
        </>
      )}
      <OwnNumberButton name="gpPhone" variant="secondary" />
      <CrisisCountryRow />
    </Stack>
  );
}
