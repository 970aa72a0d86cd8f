import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { useOpenChatWithReference } from "#hooks/chat/useReferenceDraft";
import { useClientOptions } from "#hooks/connections/useClientOptions";

/** Asks a therapist for a client, and opens that chat with the article in its composer. */
export function SendArticleButton({ articleId }) {
  const { t } = useTranslation("chat");
  const options = useClientOptions();
  const openChat = useOpenChatWithReference();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Button
        icon={Send}
        label={t("references.sendArticle")}
        isDisabled={options.length === 0}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t("sessions:editor.chooseClient")}
        options={options}
        value={null}
        onChange={(connectionId) =>
          openChat(connectionId, { type: "article", id: articleId })
        }
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
