import { Notice } from "#components/feedback/Notice";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

/** Shows the localised message of `error`, or nothing without one. */
export function ErrorNotice({ error }) {
  const message = useErrorMessage(error);
  return message && <Notice tone="danger" message={message} />;
}
