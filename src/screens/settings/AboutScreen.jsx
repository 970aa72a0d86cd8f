import BookOpen from "lucide-react-native/icons/book-open";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { PrivacyNoticeButton } from "#blocks/settings/PrivacyNoticeButton";
import { TextSection } from "#blocks/settings/TextSection";
import { WaveIllustration } from "#components/illustrations/WaveIllustration";
import { useAppServices } from "#hooks/app/useAppServices";

export function AboutScreen() {
  const { t } = useTranslation("settings");
  const { appVersion } = useAppServices().adapters;

  return (
    <ScreenLayout
      title={t("about.title")}
      subtitle={t("about.version", { version: appVersion })}
    >
      <WaveIllustration height={140} />
      <PrivacyNoticeButton variant="secondary" />
      <TextSection
        icon={Stethoscope}
        title={t("about.medicalTitle")}
        paragraphs={[t("about.medical"), t("account:welcome.safetyNotice")]}
      />
      <TextSection
        icon={BookOpen}
        title={t("about.authorshipTitle")}
        paragraphs={[t("about.articles"), t("about.translation")]}
      />
    </ScreenLayout>
  );
}
