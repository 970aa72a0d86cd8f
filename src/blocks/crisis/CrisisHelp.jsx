import { useTranslation } from "react-i18next";

import { CrisisCountryRow } from "#blocks/crisis/CrisisCountryRow";
import { InstitutionCrisisLine } from "#blocks/crisis/InstitutionCrisisLine";
import { NationalNumbers } from "#blocks/crisis/NationalNumbers";
import { OwnNumberButton } from "#blocks/crisis/OwnNumberButton";
import { Stack } from "#components/containers/Stack";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";
import { AppText } from "#components/texts/AppText";
import { UNLISTED_COUNTRY } from "#constants/crisisLines";
import { useCrisisCountry } from "#hooks/crisis/useCrisisCountry";
import { useOwnNumber } from "#hooks/crisis/useOwnNumber";

export function CrisisHelp() {
  const { t } = useTranslation("crisis");
  const { offeredCountries } = useCrisisCountry();
  const { phoneNumber: customNumber } = useOwnNumber("customCrisisPhone");
  const isCustomLineOffered =
    Boolean(customNumber) || offeredCountries.includes(UNLISTED_COUNTRY);

  return (
    <Stack>
      <AppText>{t("guidance")}</AppText>
      <NationalNumbers countries={offeredCountries} />
      <InstitutionCrisisLine />
      {isCustomLineOffered && (
        <OwnNumberButton name="customCrisisPhone" variant="secondary" />
      )}
      <OwnNumberButton name="gpPhone" variant="secondary" />
      {/* The country must be selectable while the app is locked. */}
      <OverlayVisibilityContext value={true}>
        <CrisisCountryRow />
      </OverlayVisibilityContext>
    </Stack>
  );
}
