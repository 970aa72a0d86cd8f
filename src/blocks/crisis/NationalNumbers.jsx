import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { PhoneCallButton } from "#blocks/crisis/PhoneCallButton";
import { Notice } from "#components/feedback/Notice";
import { SectionHeader } from "#components/texts/SectionHeader";
import { listCrisisNumbers } from "#domain/crisis/crisis";
import { useAppConfig } from "#hooks/app/useAppConfig";
import { useFormatCountry } from "#hooks/crisis/useFormatCountry";

/** The crisis lines and emergency number of each of `countries`. */
export function NationalNumbers({ countries }) {
  const { t } = useTranslation("crisis");
  const { crisisLines } = useAppConfig().config;
  const formatCountry = useFormatCountry();

  return listCrisisNumbers(countries, crisisLines).map(
    ({ country, lines, emergency }, index) => (
      <Fragment key={country}>
        {countries.length > 1 && (
          <SectionHeader title={formatCountry(country)} />
        )}
        {lines.length === 0 && <Notice message={t("unlisted")} />}
        {lines.map(({ name, phone }) => (
          <PhoneCallButton
            key={phone}
            title={t("call", { name })}
            description={t("crisisLineDescription")}
            phoneNumber={phone}
            countryCode={country}
            variant={index === 0 ? "primary" : "secondary"}
          />
        ))}
        {emergency && (
          <PhoneCallButton
            title={t("callEmergency")}
            description={t("emergencyDescription")}
            phoneNumber={emergency}
            variant={index === 0 ? "danger" : "secondary"}
          />
        )}
      </Fragment>
    ),
  );
}
