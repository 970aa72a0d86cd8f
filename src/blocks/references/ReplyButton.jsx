import MessageSquareReply from "lucide-react-native/icons/message-square-reply";
import { useTranslation } from "react-i18next";

import { IconButton } from "#components/buttons/IconButton";

export function ReplyButton(buttonProps) {
  const { t } = useTranslation("chat");
  return (
    <IconButton
      icon={MessageSquareReply}
      label={t("references.reply")}
      {...buttonProps}
    />
  );
}
