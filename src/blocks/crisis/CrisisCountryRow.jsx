import { sortBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { useToast } from "#components/feedback/Toast";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";
import { AppText } from "#components/texts/AppText";
import { CRISIS_NUMBERS, UNLISTED_COUNTRY } from "#constants/crisisLines";
import { useCrisisSettings } from "#hooks/crisis/useCrisisSettings";

export function CrisisCountryRow() {
  const { t } = useTranslation("crisis");
  const { country, saveCountry } = useCrisisSettings();
  const showToast = useToast();
  const [isChoosing, setIsChoosing] = useState(false);

  const createOption = (code) => ({
    value: code,
    label: t(`countries.${code}`),
  });
  const options = [
    ...sortBy(Object.keys(CRISIS_NUMBERS).map(createOption), ["label"]),
    createOption(UNLISTED_COUNTRY),
  ];

  function handleChange(code) {
    saveCountry(code).catch(() =>
      showToast({ message: t("country.saveFailed") }),
    );
  }

  return (
    <Row>
      <View style={styles.country}>
        <AppText variant="label" color="secondaryText">
          {t("country.label")}
        </AppText>
        <AppText variant="bodyStrong">{t(`countries.${country}`)}</AppText>
      </View>
      <LinkButton
        label={t("country.change")}
        accessibilityLabel={t("country.changeLabel")}
        onPress={() => setIsChoosing(true)}
      />
      {/* The right numbers must be within reach while the app is locked. */}
      <OverlayVisibilityContext value={true}>
        <OptionSheet
          isVisible={isChoosing}
          title={t("country.title")}
          options={options}
          value={country}
          onChange={handleChange}
          onClose={() => setIsChoosing(false)}
        />
      </OverlayVisibilityContext>
    </Row>
  );
}

const styles = StyleSheet.create({
  country: { flex: 1 },
});
