import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { EmptyState } from "#components/states/EmptyState";

/** Replaces content that failed to load. `onRetry` adds a "Retry" button. */
export function ErrorState({ title, message, onRetry }) {
  const { t } = useTranslation("common");
  const displayTitle = title ?? t("errorTitle");
  useAnnouncement(displayTitle);

  return (
    <EmptyState
      illustration="error"
      title={displayTitle}
      message={message}
      actionLabel={onRetry ? t("retry") : undefined}
      actionIcon={RotateCw}
      actionVariant="secondary"
      onActionPress={() => onRetry()}
    />
  );
}
