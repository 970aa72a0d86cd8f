import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Info from "lucide-react-native/icons/info";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AvailabilityNote } from "#blocks/chat/AvailabilityNote";
import { Button } from "#components/buttons/Button";
import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useAvailabilityNote } from "#hooks/chat/useAvailabilityNote";
import { getTintStyle } from "#styles/themes";
import { MAX_BAR_TEXT_SCALE, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

/** Tells a client what to expect of the chat, and when they get an answer. */
export function ChatGuidance({ connection: { therapistId, therapistName } }) {
  const { t } = useTranslation("chat");
  const theme = useTheme();
  const navigation = useNavigation();
  const availabilityNote = useAvailabilityNote(therapistId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleHelpPress() {
    setIsSheetVisible(false);
    navigation.navigate(ROUTES.CRISIS);
  }

  return (
    <>
      <Touchable
        aria-label={t("guidance.summary")}
        accessibilityHint={availabilityNote}
        onPress={() => setIsSheetVisible(true)}
        style={[getTintStyle(theme, "accent"), styles.bar]}
      >
        <Icon icon={Info} color="accent" size={18} />
        <View style={styles.texts}>
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          >
            {t("guidance.summary")}
          </AppText>
          {availabilityNote ? (
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              numberOfLines={1}
            >
              {availabilityNote}
            </AppText>
          ) : null}
        </View>
        <Icon icon={ChevronRight} color="accent" size={16} />
      </Touchable>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t("guidance.title")}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText variant="bodyStrong">{t("guidance.summary")}</AppText>
        <AppText color="secondaryText">
          {t("guidance.message", { name: therapistName })}
        </AppText>
        <AvailabilityNote therapistId={therapistId} />
        <Button
          label={t("guidance.getHelp")}
          variant="secondary"
          onPress={handleHelpPress}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    borderLeftWidth: 0,
    borderRightWidth: 0,
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
