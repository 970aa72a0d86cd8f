import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { AppText } from "#components/texts/AppText";

/**
 * An AppText whose string the screen reader speaks when it appears or changes.
 * React Native's `Text` ignores `aria-live`.
 */
export function LiveText(textProps) {
  useAnnouncement(textProps.children);
  return <AppText {...textProps} />;
}
