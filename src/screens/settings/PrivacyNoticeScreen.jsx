import Database from "lucide-react-native/icons/database";
import EyeOff from "lucide-react-native/icons/eye-off";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Mail from "lucide-react-native/icons/mail";
import Server from "lucide-react-native/icons/server";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { OperatorCard } from "#blocks/settings/OperatorCard";
import { TextSection } from "#blocks/settings/TextSection";

const ICONS_BY_SECTION = {
  stored: Database,
  operator: Server,
  therapist: HeartHandshake,
  device: Smartphone,
  tracking: EyeOff,
  mails: Mail,
  rights: UserRound,
};

export function PrivacyNoticeScreen() {
  const { t } = useTranslation("privacyNotice");

  return (
    <ScreenLayout title={t("title")} subtitle={t("subtitle")}>
      <OperatorCard />
      {Object.entries(ICONS_BY_SECTION).map(([name, icon]) => (
        <TextSection
          key={name}
          icon={icon}
          {...t(`sections.${name}`, { returnObjects: true })}
        />
      ))}
    </ScreenLayout>
  );
}
