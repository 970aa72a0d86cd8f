import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";

/** Says if `article` lacks the app's language, or is model-translated. */
export function LanguageNote({ article }) {
  const { t, i18n } = useTranslation("library");
  const isUntranslated = article.language !== i18n.language;

  if (!isUntranslated && article.translatedBy !== "model") {
    return null;
  }
  return (
    <Row>
      <Icon icon={Languages} color="secondaryText" size={16} />
      <AppText variant="bodySmall" color="secondaryText" style={styles.text}>
        {isUntranslated
          ? t("language.untranslated")
          : t("language.modelTranslated")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
