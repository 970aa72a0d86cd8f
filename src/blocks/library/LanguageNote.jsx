import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { ARTICLE_LANGUAGE } from "#domain/article";

/** Names the articles' language, if the app is in another one. */
export function LanguageNote() {
  const { t, i18n } = useTranslation("library");

  if (i18n.language === ARTICLE_LANGUAGE) {
    return null;
  }
  return (
    <Row>
      <Icon icon={Languages} color="secondaryText" size={16} />
      <AppText variant="bodySmall" color="secondaryText" style={styles.text}>
        {t("languageNote")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
