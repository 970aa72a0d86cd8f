import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "#blocks/forms/FormTextField";
import { SubmitButton } from "#blocks/forms/SubmitButton";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { useToast } from "#components/feedback/Toast";
import { Icon } from "#components/icons/Icon";
import { IconTile } from "#components/icons/IconTile";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { MAX_AVAILABILITY_NOTE_LENGTH } from "#domain/message";
import { useUserServices } from "#hooks/app/useUserServices";
import {
  useAvailabilityForm,
  useAvailabilityNote,
} from "#hooks/chat/useAvailabilityNote";

function AvailabilitySheet({ savedNote, onClose }) {
  const { t } = useTranslation("chat");
  const showToast = useToast();
  const { form, save } = useAvailabilityForm({
    savedNote,
    onSaved() {
      showToast({ message: t("availability.saved") });
      onClose();
    },
  });

  return (
    <BottomSheet isVisible title={t("availability.ownTitle")} onClose={onClose}>
      <FormTextField
        form={form}
        name="availabilityNote"
        label={t("availability.label")}
        hint={t("availability.hint")}
        characterLimit={MAX_AVAILABILITY_NOTE_LENGTH}
        multiline
        autoFocus
      />
      <SubmitButton form={form} mutation={save} label={t("common:save")} />
    </BottomSheet>
  );
}

/** Shows therapists the note that their clients see, and lets them edit it. */
export function AvailabilityEditor() {
  const { t } = useTranslation("chat");
  const savedNote = useAvailabilityNote(useUserServices().userId);
  const [isEditing, setIsEditing] = useState(false);

  if (savedNote === undefined) {
    return null;
  }
  const description = savedNote || t("availability.prompt");
  return (
    <>
      <Card
        accessibilityLabel={t("availability.ownTitle")}
        accessibilityHint={description}
        onPress={() => setIsEditing(true)}
      >
        <Row gap="md">
          <IconTile icon={CalendarClock} tone="accent" size={44} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t("availability.ownTitle")}</AppText>
            <AppText
              variant="bodySmall"
              color="secondaryText"
              numberOfLines={savedNote ? 2 : undefined}
            >
              {description}
            </AppText>
          </View>
          <Icon icon={Pencil} color="primary" size={18} />
        </Row>
      </Card>
      {isEditing && (
        <AvailabilitySheet
          savedNote={savedNote}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
