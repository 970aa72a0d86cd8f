import MessageSquareText from "lucide-react-native/icons/message-square-text";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MutationSheet } from "#blocks/forms/MutationSheet";
import { RegistrationReference } from "#blocks/references/RegistrationReference";
import { IconButton } from "#components/buttons/IconButton";
import { Row } from "#components/containers/Row";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { useRemoveTopic } from "#hooks/sessionRoom/useTopics";

export function TopicRow({ sessionId, clientId, topic, isRemovable }) {
  const { t } = useTranslation("sessionRoom");
  const mutation = useRemoveTopic({ sessionId, topicId: topic.id });
  const [isConfirming, setIsConfirming] = useState(false);
  const text = topic.text || t("topics.entry");

  return (
    <Row>
      {topic.registrationId ? (
        <RegistrationReference
          clientId={clientId}
          id={topic.registrationId}
          style={styles.text}
        />
      ) : (
        <>
          <Icon icon={MessageSquareText} color="primary" size={16} />
          <AppText selectable style={styles.text}>
            {text}
          </AppText>
        </>
      )}
      {isRemovable && (
        <IconButton
          icon={X}
          label={t("topics.remove", { text })}
          color="secondaryText"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <MutationSheet
        isVisible={isConfirming && isRemovable}
        isDestructive
        mutation={mutation}
        title={t("topics.removeTitle")}
        message={text}
        confirmLabel={t("common:remove")}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
