import { useTranslation } from "react-i18next";

import { SubmitButton } from "#blocks/forms/SubmitButton";
import { VideoUrlField } from "#blocks/sessions/VideoUrlField";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { listLaterInSeries } from "#domain/sessions/session";
import { useVideoUrlForm } from "#hooks/sessions/useSessionWrites";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";

/**
 * Corrects the video link of a live `session`, and of the later ones in its series
 * that have the same link. It is open while mounted.
 */
export function VideoUrlSheet({ session, onClose }) {
  const { t } = useTranslation("sessionRoom");
  const { data: upcomingSessions } = useUpcomingSessions(session.connectionId);
  const laterSessionIds = listLaterInSeries(session, upcomingSessions)
    .filter(({ videoUrl }) => videoUrl && videoUrl === session.videoUrl)
    .map(({ id }) => id);
  const { form, mutation } = useVideoUrlForm(session, {
    laterSessionIds,
    onSaved: onClose,
  });

  return (
    <BottomSheet isVisible title={t("video.title")} onClose={onClose}>
      <VideoUrlField form={form} />
      {laterSessionIds.length > 0 && (
        <AppText variant="bodySmall" color="secondaryText">
          {t("video.laterSessions", { count: laterSessionIds.length })}
        </AppText>
      )}
      <SubmitButton form={form} mutation={mutation} label={t("common:save")} />
    </BottomSheet>
  );
}
