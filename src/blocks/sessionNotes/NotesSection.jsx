import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";

export function NotesSection({ title, description, children }) {
  const { t } = useTranslation("sessionNotes");

  return (
    <Stack>
      <View>
        <AppText variant="heading">{title ?? t("title")}</AppText>
        <AppText variant="bodySmall" color="secondaryText">
          {description}
        </AppText>
      </View>
      {children}
    </Stack>
  );
}
