import { Notice } from "#components/feedback/Notice";
import { useErrorMessage } from "#hooks/locale/useErrorMessage";

/** Shows a failed operation's `error` in the user's words, if there is one. */
export function ErrorNotice({ error }) {
  const message = useErrorMessage(error);
  return message && <Notice tone="danger" message={message} />;
}
