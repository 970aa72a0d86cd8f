import { useMutation } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { useProfile } from "#hooks/account/useProfile";

export function MailSettings() {
  const { t } = useTranslation("settings");
  const [profile, updateProfile] = useProfile();
  const saveMutation = useMutation({ mutationFn: updateProfile });

  return (
    <>
      <ListGroup title={t("mail.title")}>
        <SwitchRow
          icon={Mail}
          label={t("mail.unread")}
          description={t("mail.unreadDescription")}
          value={profile.isUnreadMailEnabled}
          onChange={(isOn) =>
            saveMutation.mutate({ isUnreadMailEnabled: isOn })
          }
        />
      </ListGroup>
      <ErrorNotice error={saveMutation.error} />
    </>
  );
}
