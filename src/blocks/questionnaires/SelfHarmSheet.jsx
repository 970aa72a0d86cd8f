import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";

import { CrisisHelp } from "#blocks/crisis/CrisisHelp";
import { CrisisSafetyPlan } from "#blocks/safetyPlan/CrisisSafetyPlan";
import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { BottomSheet } from "#components/sheets/BottomSheet";

export function SelfHarmSheet({ isVisible, onClose }) {
  const { t } = useTranslation("questionnaires");

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t("selfHarm.title")}
      footer={
        <Button
          label={t("selfHarm.resume")}
          variant="secondary"
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <Notice icon={Clock} message={t("selfHarm.notSent")} />
      <CrisisHelp />
      <CrisisSafetyPlan />
    </BottomSheet>
  );
}
