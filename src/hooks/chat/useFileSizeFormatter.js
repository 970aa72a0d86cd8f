import { useTranslation } from "react-i18next";

import { BYTES_PER_KB, BYTES_PER_MB } from "#domain/chat/attachment";

/** Rounds up, so a size above the limit is never formatted as the limit. */
export function useFileSizeFormatter() {
  const { t } = useTranslation("chat");

  return function formatFileSize(sizeBytes) {
    return sizeBytes < BYTES_PER_MB
      ? t("attachments.kilobytes", {
          size: Math.ceil(sizeBytes / BYTES_PER_KB),
        })
      : t("attachments.megabytes", {
          size: Math.ceil((sizeBytes / BYTES_PER_MB) * 10) / 10,
        });
  };
}
