import { useNavigation } from "@react-navigation/native";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { ROUTES } from "#constants/routes";

export function PrivacyNoticeButton({ variant = "text" }) {
  const { t } = useTranslation("privacyNotice");
  const navigation = useNavigation();

  return (
    <Button
      icon={ShieldCheck}
      label={t("title")}
      variant={variant}
      onPress={() => navigation.navigate(ROUTES.PRIVACY_NOTICE)}
    />
  );
}
