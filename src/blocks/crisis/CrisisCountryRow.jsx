import { sortBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { useToast } from "#components/feedback/Toast";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { AppText } from "#components/texts/AppText";
import { UNLISTED_COUNTRY } from "#constants/crisisLines";
import { listCrisisCountries } from "#domain/crisis/crisis";
import { useAppConfig } from "#hooks/app/useAppConfig";
import { useReportError } from "#hooks/app/useReportError";
import { useCrisisCountry } from "#hooks/crisis/useCrisisCountry";
import { useFormatCountry } from "#hooks/crisis/useFormatCountry";

export function CrisisCountryRow() {
  const reportError = useReportError();
  const { t } = useTranslation("crisis");
  const { country, saveCountry } = useCrisisCountry();
  const { crisisLines } = useAppConfig().config;
  const formatCountry = useFormatCountry();
  const showToast = useToast();
  const [isChoosing, setIsChoosing] = useState(false);

  const createOption = (code) => ({
    value: code,
    label: formatCountry(code),
  });
  const options = [
    ...sortBy(listCrisisCountries(crisisLines).map(createOption), ["label"]),
    createOption(UNLISTED_COUNTRY),
  ];

  function handleChange(code) {
    saveCountry(code).catch((error) => {
      reportError("settings.saveCountry", error);
      showToast({ message: t("country.saveFailed") });
    });
  }

  return (
    <Row>
      <View style={styles.country}>
        <AppText variant="label" color="secondaryText">
          {t("country.label")}
        </AppText>
        <AppText variant="bodyStrong">{formatCountry(country)}</AppText>
      </View>
      <LinkButton
        label={t("country.change")}
        accessibilityLabel={t("country.changeLabel")}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t("country.title")}
        options={options}
        value={country}
        onChange={handleChange}
        onClose={() => setIsChoosing(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  country: { flex: 1 },
});
