import { GrpcStatus } from "firebase-admin/firestore";

/**
 * Updates a document unless it has changed since `snapshot` was read, and
 * returns whether it did. Unlike a transaction, it holds no lock.
 */
export async function updateIfUnchanged(snapshot, changes) {
  try {
    await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
    return true;
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
      throw error;
    }
    return false;
  }
}
