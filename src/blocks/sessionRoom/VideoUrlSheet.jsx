import { useTranslation } from "react-i18next";

import { SubmitButton } from "#blocks/forms/SubmitButton";
import { VideoUrlField } from "#blocks/sessions/VideoUrlField";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { useVideoUrlForm } from "#hooks/sessions/useSessionWrites";

/** Corrects the video link of a live `session`. It is open while mounted. */
export function VideoUrlSheet({ session, onClose }) {
  const { t } = useTranslation("sessionRoom");
  const { form, mutation } = useVideoUrlForm(session, { onSaved: onClose });

  return (
    <BottomSheet isVisible title={t("video.title")} onClose={onClose}>
      <VideoUrlField form={form} />
      <SubmitButton form={form} mutation={mutation} label={t("common:save")} />
    </BottomSheet>
  );
}
