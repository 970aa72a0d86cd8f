import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { IconButton } from "#components/buttons/IconButton";
import { TextField } from "#components/inputs/TextField";
import { MAX_TOPIC_LENGTH } from "#domain/sessions/session";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";
import { useTopicDraft } from "#hooks/sessionRoom/useTopics";

export function TopicForm({ sessionId }) {
  const { t } = useTranslation("sessionRoom");
  const { text, setText, mutation } = useTopicDraft(sessionId);
  const errorMessage = useErrorMessage(mutation.error);
  const { length } = text.trim();
  const isTooLong = length > MAX_TOPIC_LENGTH;
  const canAdd = length > 0 && !isTooLong && !mutation.isPending;

  function handleSubmit() {
    if (canAdd) {
      mutation.mutate();
    }
  }

  return (
    <TextField
      label={t("topics.label")}
      placeholder={t("topics.placeholder")}
      value={text}
      error={isTooLong ? t("topics.tooLong", { length }) : errorMessage}
      onChangeText={setText}
      onSubmitEditing={handleSubmit}
      returnKeyType="done"
      accessory={
        <IconButton
          icon={Plus}
          label={t("topics.add")}
          isDisabled={!canAdd}
          onPress={handleSubmit}
        />
      }
    />
  );
}
