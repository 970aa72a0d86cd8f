import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { DraftNotice } from "#blocks/journal/DraftNotice";
import { PendingUnshareNotice } from "#blocks/journal/PendingUnshareNotice";
import { Button } from "#components/buttons/Button";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { MoodScale } from "#components/mood/MoodScale";
import { AppText } from "#components/texts/AppText";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";

/** Home's way into the editor. It does not wait for the journal to load. */
export function MoodPromptCard() {
  const { t } = useTranslation("journal");
  const { openNewRegistration, openWithMood } = useOpenRegistrationEditor();

  return (
    <Card>
      <Stack>
        <AppText variant="heading">{t("moodPrompt")}</AppText>
        <MoodScale onChange={openWithMood} />
        <Button
          label={t("newRegistration")}
          icon={Plus}
          onPress={openNewRegistration}
        />
        <DraftNotice />
        <PendingUnshareNotice />
      </Stack>
    </Card>
  );
}
