import MessageSquareText from "lucide-react-native/icons/message-square-text";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { IconButton } from "#components/buttons/IconButton";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { useRemoveTopic } from "#hooks/sessions/useTopics";

export function TopicRow({ sessionId, topic, isRemovable }) {
  const { t } = useTranslation("sessions");
  const mutation = useRemoveTopic({ sessionId, topicId: topic.id });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Row>
      <Icon icon={MessageSquareText} color="primary" size={16} />
      <AppText selectable style={styles.text}>
        {topic.text}
      </AppText>
      {isRemovable && (
        <IconButton
          icon={X}
          label={t("topics.remove", { text: topic.text })}
          color="secondaryText"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <MutationSheet
        isVisible={isConfirming && isRemovable}
        isDestructive
        mutation={mutation}
        title={t("topics.removeTitle")}
        message={topic.text}
        confirmLabel={t("common:remove")}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
