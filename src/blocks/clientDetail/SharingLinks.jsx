import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import Phone from "lucide-react-native/icons/phone";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SharePhoneSheet } from "#blocks/clientDetail/SharePhoneSheet";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { ROUTES } from "#constants/routes";

/** Lets a client see what their therapist sees, and share a phone number. */
export function SharingLinks({ connection }) {
  const { t } = useTranslation("clientDetail");
  const navigation = useNavigation();
  const [isEditingPhone, setIsEditingPhone] = useState(false);
  const { clientPhone } = connection;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Eye}
          label={t("preview.title")}
          onPress={() => navigation.navigate(ROUTES.THERAPIST_VIEW)}
        />
        <ListRow
          icon={Phone}
          label={t("phone.title")}
          description={
            clientPhone ? t("phone.shared", clientPhone) : t("phone.notShared")
          }
          onPress={() => setIsEditingPhone(true)}
        />
      </ListGroup>
      {isEditingPhone && (
        <SharePhoneSheet
          connection={connection}
          onClose={() => setIsEditingPhone(false)}
        />
      )}
    </>
  );
}
