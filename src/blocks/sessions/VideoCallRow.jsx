import { openURL } from "expo-linking";
import Video from "lucide-react-native/icons/video";
import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { isHttpsUrl } from "#domain/session";

/** Opens the institution's video call. Shows nothing unless `url` is https. */
export function VideoCallRow({ url }) {
  const { t } = useTranslation("sessions");
  const showToast = useToast();

  if (!isHttpsUrl(url)) {
    return null;
  }
  const openCall = () =>
    openURL(url).catch(() => showToast({ message: t("video.failed") }));

  return (
    <ListGroup>
      <ListRow
        icon={Video}
        label={t("video.open")}
        description={new URL(url).hostname}
        onPress={openCall}
      />
    </ListGroup>
  );
}
