import { useClientServices } from "#hooks/app/useClientServices";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useSharedRecords } from "#hooks/clientDetail/useSharedRecords";
import { useRecord } from "#hooks/collections/useRecord";

function OwnRecord({ collectionName, id, children }) {
  const { collections } = useClientServices();
  return children(useRecord(collections[collectionName], id));
}

function SharedRecord({ clientId, collectionName, id, children }) {
  const { data, status } = useSharedRecords(collectionName, {
    clientId,
    fieldValues: { id },
    maxCount: 1,
  });
  return children({ data: data.find((record) => record.id === id), status });
}

/**
 * Calls `children({ data, status })` with one of a client's records: from the
 * device for its owner, and for their therapist only while it is shared.
 */
export function ClientRecord(props) {
  const { userId } = useCurrentUser();
  return userId === props.clientId ? (
    <OwnRecord {...props} />
  ) : (
    <SharedRecord {...props} />
  );
}
