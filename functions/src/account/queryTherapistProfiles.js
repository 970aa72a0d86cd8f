export function queryTherapistProfiles(firestore, institutionId) {
  return firestore
    .collection("therapistProfiles")
    .where("institutionId", "==", institutionId);
}
