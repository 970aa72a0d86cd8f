import { InlineLoadState } from "#components/states/InlineLoadState";

/** Replaces the card named `title` until a hook's `status` is "ready". */
export function CardLoadState({ title, status, retry }) {
  return <InlineLoadState title={title} status={status} onRetry={retry} />;
}
