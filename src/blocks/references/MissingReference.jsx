import Ellipsis from "lucide-react-native/icons/ellipsis";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";

import { ReferenceFrame } from "#blocks/references/ReferenceFrame";

/**
 * The placeholder for a record that has not loaded or, once "ready", is not
 * readable.
 */
export function MissingReference({ type, status, style }) {
  const { t } = useTranslation("chat");
  const textsByStatus = {
    ready: t("attachments.unavailable"),
    loading: t("common:loading"),
    offline: t("attachments.needsConnection"),
    outdated: t("common:outdatedTitle"),
    error: t("common:loadFailed"),
  };

  return (
    <ReferenceFrame
      icon={status === "ready" ? EyeOff : Ellipsis}
      label={t(`references.types.${type}`)}
      text={textsByStatus[status]}
      style={style}
    />
  );
}
