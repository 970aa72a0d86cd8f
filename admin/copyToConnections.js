import { queryTherapistProfiles } from "../functions/src/account/queryTherapistProfiles.js";
import { queryConnections } from "../functions/src/connections/queryConnections.js";

function updateMatches(query, fields) {
  return query.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query);
    docs.forEach(({ ref }) => transaction.update(ref, fields));
    return docs.length;
  });
}

/**
 * Writes `fields` to an institution's connections that have one of `statuses`,
 * and resolves with their number.
 */
export async function copyToConnections(institutionRef, statuses, fields) {
  const { firestore } = institutionRef;
  const profiles = await queryTherapistProfiles(
    firestore,
    institutionRef.id,
  ).get();
  let connectionCount = 0;
  for (const { id } of profiles.docs) {
    const connections = queryConnections(firestore, { id, role: "therapist" });
    connectionCount += await updateMatches(
      connections.where("status", "in", statuses),
      fields,
    );
  }
  return connectionCount;
}
