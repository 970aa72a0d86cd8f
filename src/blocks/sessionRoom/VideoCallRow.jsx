import Video from "lucide-react-native/icons/video";
import { useTranslation } from "react-i18next";

import { useOpenLink } from "#blocks/forms/useOpenLink";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { isHttpsUrl } from "#domain/sessions/session";

/** Opens the institution's video call. Shows nothing unless `url` is https. */
export function VideoCallRow({ url }) {
  const { t } = useTranslation("sessionRoom");
  const openLink = useOpenLink();

  if (!isHttpsUrl(url)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={Video}
        label={t("video.open")}
        description={new URL(url).hostname}
        onPress={() => openLink(url)}
      />
    </ListGroup>
  );
}
