import { ArticleReference } from "#blocks/references/ArticleReference";
import { AttemptReference } from "#blocks/references/AttemptReference";
import { RegistrationReference } from "#blocks/references/RegistrationReference";
import { useConnection } from "#hooks/connections/useConnections";

const COMPONENTS_BY_TYPE = {
  article: ArticleReference,
  attempt: AttemptReference,
  registration: RegistrationReference,
};

/** Shows the current content of a Reference, unless only a newer app knows its type. */
export function ReferenceSummary({ connectionId, reference, style }) {
  const { data: connection } = useConnection(connectionId);
  const Component = COMPONENTS_BY_TYPE[reference.type];

  if (!Component || !connection) {
    return null;
  }
  return (
    <Component {...reference} clientId={connection.clientId} style={style} />
  );
}
